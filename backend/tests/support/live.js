import assert from 'node:assert/strict';
import WebSocket from 'ws';
import { eventually } from './eventually.js';

/** A device's live connection. `heard(check)` waits for a message that passes `check`, and gives it. */
export async function listenAs({ url, token }, options) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/live`, options);
  const messages = [];
  socket.on('open', () => socket.send(token));
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  socket.on('error', (error) => messages.push({ error: error.message }));
  const heard = (check) =>
    eventually(() => messages.find(check) ?? assert.fail(`Heard only ${JSON.stringify(messages)}`));
  await heard(({ epoch }) => epoch);
  return { socket, heard };
}
