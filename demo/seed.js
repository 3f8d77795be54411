import { randomBytes } from 'node:crypto';
import { apiClient } from '../backend/tests/support/company.js';
import { addDays, HOUR, localDate, toInstant } from '../domain/calendar.js';
import { importAll } from '../scripts/lib/modules.js';

const TIMEZONE = 'America/Chicago';

const parts = await importAll(new URL('parts/', import.meta.url));

/**
 * Starts what the demo needs beside the server: a part may export `beside()`, which gives `{env, close}`.
 * Gives the settings for the server, each part's own result by the part's name, and a way to stop them all.
 */
export async function startDemoServices() {
  const services = {};
  for (const { name, beside } of parts) if (beside) services[name] = await beside();
  const started = Object.values(services);
  return {
    services,
    env: Object.assign({}, ...started.map(({ env }) => env)),
    close: () => Promise.all(started.map((service) => service.close())),
  };
}

/** Builds the demo yard through the API at `url`. Each part reads and adds to the object that this gives. */
export async function seedDemo(url, { services = {}, mailDomain = 'prairie-reload.example', onPart } = {}) {
  const now = Date.now();
  const demo = {
    url,
    services,
    timezone: TIMEZONE,
    password: randomBytes(9).toString('base64url'),
    connect: (token) => apiClient(url, token),
    emailOf: (name) => `${name}@${mailDomain}`,
    hoursAgo: (hours) => toInstant(now - hours * HOUR),
    dateIn: (days) => addDays(localDate(toInstant(now), TIMEZONE), days),
  };
  for (const { name, default: addPart } of parts) {
    onPart?.(name);
    await addPart(demo);
  }
  return demo;
}
