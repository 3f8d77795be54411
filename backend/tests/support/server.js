import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';
import pg from 'pg';
import { readSettings } from '../../core/settings.js';
import { serve } from '../../server.js';
import { createFaults } from './faults.js';

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'transload-yard-'));

/** The address of a new, empty database in the test cluster, or undefined when the tests run on SQLite. */
export async function scratchDatabaseUrl(clusterUrl = process.env.TEST_POSTGRES_URL) {
  if (!clusterUrl) return undefined;
  const name = `yard_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(clusterUrl), { pathname: `/${name}` }).href;
}

/**
 * The local stand-in: the real routes on a free port, with `faults` to switch on. Its database is in memory, or in the
 * cluster at TEST_POSTGRES_URL. With `env.DATA_DIR` it uses that folder's database file and leaves the folder behind.
 */
export async function startServer({ env = {}, settings: overrides } = {}) {
  const scratch = env.DATA_DIR ? null : scratchFolder();
  const settings = readSettings({
    PORT: '0',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    DATA_DIR: scratch,
    DATABASE_URL: 'DATABASE_URL' in env ? undefined : await scratchDatabaseUrl(),
    ...env,
  });
  const faults = createFaults();
  const app = await serve({ ...settings, ...(scratch && { databaseFile: ':memory:' }), ...overrides }, faults.install);
  return {
    app,
    faults,
    url: app.listeningOrigin,
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      if (scratch) fs.rmSync(scratch, { recursive: true, force: true });
    },
  };
}

/** A server for all the tests of a node:test file. Its fields are there once the tests run. */
export function useServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startServer(options)));
  after(() => server.stop());
  return server;
}
