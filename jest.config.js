const { availableParallelism } = require('node:os');
require('./dev/useTestPorts');

// Phones are in India. The emulated functions run in UTC, as deployed ones do.
process.env.TZ = 'Asia/Kolkata';

/** Packages that ship only as ES modules, or as React Native source. */
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@firebase/firestore',
  '@gorhom',
  '@notifee',
  '@shopify',
  '@exodus',
  'lucide-react-native',
  'standard-navigation',
  'p-map',
  'request-filtering-agent',
  'uuid',
];

const shared = {
  resolver: '<rootDir>/__tests__/support/resolver.js',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  setupFiles: ['<rootDir>/__tests__/support/phoneNetwork.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/firestoreLog.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  // A test mostly waits for the emulators, so even two cores keep two workers going.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      setupFiles: [
        ...shared.setupFiles,
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/__tests__/support/setUpApp.ts'],
    },
  ],
};
