import express from 'express';
import { createDevEnvironment } from '../backend/environment.js';
import { listenOnLoopback } from './listenOnLoopback.js';

const MAX_MESSAGE_COUNT = 500;

/**
 * Answers Kannel's `sendsms` interface and keeps the messages, newest first, in `messages` and at
 * `GET /messages`. Setting `state.isDown` makes it answer 503.
 */
export async function startFakeKannel({ port } = {}) {
  const { KANNEL_USERNAME, KANNEL_PASSWORD } = createDevEnvironment({});
  const messages = [];
  const state = { isDown: false };
  const app = express();

  app.get('/cgi-bin/sendsms', ({ query }, response) => {
    if (state.isDown) return response.status(503).send('Sending failed.');
    if (query.username !== KANNEL_USERNAME || query.password !== KANNEL_PASSWORD) {
      return response.status(403).send('Authorization failed for sendsms');
    }
    const isUnicode = query.coding === '2' && query.charset === 'UTF-8';
    const text = isUnicode ? query.text : query.text.replace(/[^ -~]/g, '?');
    messages.unshift({ to: query.to, text, sentAtMs: Date.now() });
    messages.splice(MAX_MESSAGE_COUNT);
    return response.status(202).send('0: Accepted for delivery');
  });

  app.get('/messages', (_request, response) => response.json(messages));

  return { ...(await listenOnLoopback(app, port)), messages, state };
}
