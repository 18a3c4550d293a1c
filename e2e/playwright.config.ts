import { execSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '3917';
const dataFolder = (process.env.E2E_DATA_DIR ??= mkdtempSync(join(tmpdir(), 'backoffice-e2e-')));

export default defineConfig({
  outputDir: '../test-results',
  timeout: 180_000,
  // Longer than the app's poll.
  expect: { timeout: 25_000 },
  // Much of a test is spent waiting for the app's poll. They all share one server process.
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    actionTimeout: 25_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: {
    command: 'node ../dist/backoffice.js',
    url: `http://127.0.0.1:${port}/health`,
    timeout: 180_000,
    env: { PORT: port, DATA_DIR: dataFolder, DATABASE_URL: '', TRUST_PROXY: 'loopback' },
  },
});
