/** Exports the production app for iOS and Android, and fails if a bundle holds dev-only code. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_500_000;
const DEV_ONLY_SOURCE = /^\/?(dev|server|tests|e2e)\//;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function exportBundles(outputDirectory) {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function listBundleProblems(platform, bundlePath) {
  const { size } = fs.statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEV_ONLY_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    problems.push('source map paths are not relative to the project root: App.js is not listed');
  }
  if (size > MAX_BUNDLE_BYTES) problems.push(`size must be <= ${MAX_BUNDLE_BYTES}, got ${size}`);
  return problems.map((problem) => `${platform} bundle: ${problem}`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fadeline-export-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const problems = PLATFORMS.flatMap((platform) =>
    listBundleProblems(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
