import express from 'express';
import { parseJsonBody } from '../standIns/bank/parseJsonBody.js';
import { listenOnLoopback } from '../standIns/listenOnLoopback.js';

/** Serves the production webhook of in-process `functions` on loopback. Returns `{ url, stop }`. */
export function serveBankWebhook(functions) {
  return listenOnLoopback(express().use(parseJsonBody, functions.bankWebhook));
}
