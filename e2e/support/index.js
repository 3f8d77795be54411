import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createCompany, PASSWORD } from '../../backend/tests/support/company.js';
import { startDemoServer } from '../../backend/tests/support/demo.js';
import { startServer } from '../../backend/tests/support/server.js';
import { SCREENS, signInContext } from './browser.js';

export { hoursAgo, PASSWORD, uniqueEmail } from '../../backend/tests/support/company.js';
export { waitUntilInstalled } from './browser.js';
export { expect };

// Chromium itself logs every refused or failed request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to /;

const devices = new WeakMap();

/** Cuts or restores a device's network, open live connections included. */
async function setOffline(page, offline) {
  const device = devices.get(page.context());
  device.offline = offline;
  await page.context().setOffline(offline);
  if (offline) await Promise.all(device.sockets.splice(0).map((socket) => socket.close()));
}

export const goOffline = (page) => setOffline(page, true);
export const goOnline = (page) => setOffline(page, false);

/** Fails when axe finds a WCAG 2.1 A or AA fault on what the page shows now. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

async function watchDevice(context, problems) {
  const device = { offline: false, sockets: [] };
  devices.set(context, device);
  context.on('weberror', (event) => problems.push(event.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) problems.push(message.text());
  });
  await context.routeWebSocket('**/live', (socket) => {
    if (device.offline) return socket.close();
    device.sockets.push(socket, socket.connectToServer());
  });
}

const serving = (start) => [
  async ({}, use) => {
    const server = await start();
    await use(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 120_000 },
];

export const test = base.extend({
  server: serving(startServer),
  /** The demo yard on a server of its own, shared by a worker's tests: for looking, not for changing. */
  demo: serving(startDemoServer),

  company: ({ server }, use) => createCompany(server).then(use),

  async faults({ server }, use) {
    await use(server.faults);
    server.faults.clear();
  },

  /**
   * `openApp(person, {path, screen, ...contextOptions})` gives the page of a new device, signed in as `person` (null for
   * nobody). It opens the person's own server. A console error or an uncaught one fails the test.
   */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const problems = [];
    await use(async (person, { path = '', screen = 'phone', url = person?.url ?? server.url, ...options } = {}) => {
      const context = await browser.newContext({ ...SCREENS[screen], baseURL: `${url}/app/`, ...options });
      contexts.push(context);
      await watchDevice(context, problems);
      if (person) await signInContext(context, url, { password: PASSWORD, ...person });
      const page = await context.newPage();
      await page.goto(path.replace(/^\/(app\/)?/, ''));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'errors in the browser').toEqual([]);
  },
});
