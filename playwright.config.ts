import './dev/useTestPorts';
import { defineConfig } from '@playwright/test';
import { ports, urls } from './dev/ports';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  workers: 1,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 40_000 },
  webServer: {
    // Built once, since the dev server would send each journey every module by itself.
    command: 'npx vite build dev/preview --logLevel=error && npx vite preview dev/preview',
    env: { EMULATOR_PORTS: JSON.stringify(ports) },
    url: urls.preview,
    timeout: 120_000,
  },
  use: {
    baseURL: urls.preview,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Chromium clicks whatever is under a spot after the touch, so a rising sheet gets the wrong row.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
