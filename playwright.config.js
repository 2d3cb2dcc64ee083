const { execSync } = require('node:child_process');
const os = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

process.env.E2E_CAMERA_FILE = path.join(os.tmpdir(), 'fadeline-camera.y4m');
process.env.CHROMIUM_PATH ||= execSync(
  'command -v chromium || command -v chromium-browser || { echo "Chromium is not on PATH: install it or set CHROMIUM_PATH." >&2; exit 1; }',
  { encoding: 'utf8' },
).trim();

module.exports = defineConfig({
  globalSetup: './e2e/support/startServers.js',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 430, height: 932 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${process.env.E2E_CAMERA_FILE}`,
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 },
  ],
});
