import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { startServerProcess } from './processes.js';
import { getServiceUrl, ROOT_DIRECTORY } from './stack.js';

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/web');

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const EXPO_OPTIONS = { cwd: path.join(ROOT_DIRECTORY, 'dev/app'), preferLocal: true };
const SOURCE_FILES = ['App.js', 'package-lock.json'];
const SOURCE_DIRECTORIES = ['assets', 'backend/domain', 'dev', 'src'];

async function hashSources() {
  const filePaths = SOURCE_FILES.map((fileName) => path.join(ROOT_DIRECTORY, fileName));
  for (const directory of SOURCE_DIRECTORIES) {
    const options = { recursive: true, withFileTypes: true };
    for (const entry of await readdir(path.join(ROOT_DIRECTORY, directory), options)) {
      if (entry.isFile() && !/node_modules|\.expo/.test(entry.parentPath)) {
        filePaths.push(path.join(entry.parentPath, entry.name));
      }
    }
  }
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) hash.update(filePath).update(await readFile(filePath));
  return hash.digest('hex');
}

/** Exports dev/app for the web in production mode, unless the last export is of the same sources. */
export async function buildWebApp() {
  const hashPath = path.join(WEB_BUILD_DIRECTORY, 'sourceHash');
  const sourceHash = await hashSources();
  if (existsSync(hashPath) && (await readFile(hashPath, 'utf8')) === sourceHash) return;
  await execa(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_BUILD_DIRECTORY],
    { ...EXPO_OPTIONS, env: EXPO_ENVIRONMENT },
  );
  await writeFile(hashPath, sourceHash);
}

/** Starts Metro with Fast Refresh. It is ready once it has built the first bundle. */
export function startMetro(stack) {
  const appUrl = getServiceUrl(stack, 'app');
  return startServerProcess(stack, {
    name: 'metro',
    command: 'expo',
    args: ['start', '--port', String(stack.ports.app)],
    options: {
      ...EXPO_OPTIONS,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_SERVER_URL: getServiceUrl(stack, 'devServer') },
    },
    async checkReady() {
      const html = await (await fetch(appUrl)).text();
      const [, bundlePath] = html.match(/<script src="([^"]+)"/);
      await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
      return true;
    },
  });
}
