import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { listenOnLoopback } from '../standIns/listenOnLoopback.js';
import { getFunctionsUrl, getServiceUrl, HOST } from './stack.js';
import { WEB_BUILD_DIRECTORY } from './webApp.js';

const ACTIONS_URL = new URL('../actions/', import.meta.url);
const DECODER_PATH = fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));

/** Returns every export of dev/actions/ as `[name, action]`. */
async function loadActions() {
  const fileNames = await readdir(ACTIONS_URL);
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, ACTIONS_URL))));
  return modules.flatMap(Object.entries);
}

export function createAppSettings(stack) {
  return {
    runId: stack.runId,
    authUrl: getServiceUrl(stack, 'auth'),
    firestore: { host: HOST, port: stack.ports.firestore },
    config: {
      firebaseOptions: { apiKey: 'demo-api-key', projectId: stack.projectId, appId: 'demo-app-id' },
      functionsUrl: getFunctionsUrl(stack),
    },
  };
}

/** Serves what dev/app needs: the stack's addresses, the panel's actions and the web export. */
export async function startDevServer(stack, backend) {
  const app = express();
  app.use(cors({ origin: [getServiceUrl(stack, 'app'), `http://localhost:${stack.ports.app}`] }));
  app.get('/dev/settings', (_request, response) => response.json(createAppSettings(stack)));
  app.get('/dev/decoder.wasm', (_request, response) =>
    response.sendFile(DECODER_PATH, { dotfiles: 'allow' }),
  );
  for (const [name, action] of await loadActions()) {
    app.post(`/dev/actions/${name}`, express.json({ limit: '10mb' }), async (request, response) => {
      // Another site can send JSON only after a preflight, which the CORS policy refuses.
      if (!request.is('json')) return response.sendStatus(415);
      try {
        return response.json({ result: await action(backend, request.body) });
      } catch (error) {
        return response.json({ errorMessage: error.message });
      }
    });
  }
  app.use(express.static(WEB_BUILD_DIRECTORY));
  return listenOnLoopback(app, stack.ports.devServer);
}
