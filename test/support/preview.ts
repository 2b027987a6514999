import {execFileSync, spawn} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {chromium} from 'playwright-core';
import {findChromiumPath} from '../../tools/layout/findChromiumPath';
import {FIXTURE_PACK_DIRECTORY} from './fixturePack';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');

/** Rejects with the server's output when it exits before it listens. */
function readServerOrigin(server) {
  return new Promise((resolve, reject) => {
    let output = '';
    server.stderr.on('data', chunk => (output += chunk));
    server.stdout.on('data', chunk => {
      output += chunk;
      const match = output.match(/http:\/\/[\d.]+:\d+/);
      if (match !== null) {
        resolve(match[0]);
      }
    });
    server.on('close', () =>
      reject(new Error(`vite preview exited: ${output}`)),
    );
  });
}

/** Builds the preview for production, serves it on a free port and launches Chromium. */
export async function startPreview(packDirectory = FIXTURE_PACK_DIRECTORY) {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'cubulici-preview-'),
  );
  const viteArguments = [
    '--config',
    'dev/vite.config.mts',
    '--outDir',
    outputDirectory,
  ];
  const options = {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      NO_COLOR: '1',
      PACK_DIRECTORY: packDirectory,
    },
  };
  execFileSync(
    process.execPath,
    [VITE_PATH, 'build', ...viteArguments],
    options,
  );
  const server = spawn(
    process.execPath,
    [VITE_PATH, 'preview', '--port', '0', ...viteArguments],
    options,
  );
  const origin = await readServerOrigin(server);
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--autoplay-policy=no-user-gesture-required'],
  });
  return {
    origin,
    browser,
    async close() {
      await browser.close();
      server.kill();
      fs.rmSync(outputDirectory, {recursive: true});
    },
  };
}

/** Opens the app in a touch window. `problems` collects console errors and requests to other origins. */
export async function openApp(
  {origin, browser},
  {
    width = 390,
    height = 844,
    storageEntries = [],
    previewSettings = {},
    ...contextOptions
  } = {},
) {
  const entries = [
    ...storageEntries,
    ['preview-settings', JSON.stringify(previewSettings)],
  ];
  const context = await browser.newContext({
    viewport: {width, height},
    hasTouch: true,
    storageState: {
      cookies: [],
      origins: [
        {origin, localStorage: entries.map(([name, value]) => ({name, value}))},
      ],
    },
    ...contextOptions,
  });
  const page = await context.newPage();
  const problems = [];
  page.on(
    'console',
    message => message.type() === 'error' && problems.push(message.text()),
  );
  page.on('pageerror', error => problems.push(error.message));
  page.on(
    'request',
    request =>
      request.url().startsWith(origin) ||
      problems.push(`Request to ${request.url()}`),
  );
  await page.goto(`${origin}/?frameless`);
  return {page, problems};
}
