import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const ports = JSON.parse(process.env.EMULATOR_PORTS ?? '{}');
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const globals = { __DEV__: 'false', global: 'globalThis' };

/** Reanimated needs its Babel plugin over each file that declares a worklet. */
function worklets(files: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (!files.test(filename) || !/react-native-reanimated|'worklet'/.test(source)) return null;
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

/** What React Native's libraries need, as they come uncompiled. */
const libraries = {
  moduleTypes: { '.js': 'jsx' } as const,
  plugins: [worklets(/@gorhom\/bottom-sheet\/.*\.js$/)],
};
const address = { host: '127.0.0.1', port: ports.preview, strictPort: true };

export default defineConfig({
  cacheDir: `../../build/preview-${ports.preview}/node_modules`,
  plugins: [worklets(/\/src\/.*\.tsx?$/)],
  define: { ...globals, EMULATOR_PORTS: JSON.stringify(ports) },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: { ...libraries, resolve: { extensions }, transform: { define: globals } },
  },
  build: {
    outDir: `../../build/preview-${ports.preview}/page`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: libraries,
  },
  server: address,
  preview: address,
});
