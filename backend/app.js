import fs from 'node:fs';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { notFound } from '../domain/errors.js';
import { registerRoutes } from './api/index.js';
import { requirePermission } from './api/toolkit.js';
import { openDatabase } from './core/database/index.js';
import { migrate } from './core/database/migrate.js';
import { sendError } from './core/errors.js';
import { addHeaders } from './core/http/headers.js';
import { addLimits, BODY_BYTES, REQUEST_MS, UPLOAD } from './core/http/limits.js';
import { loggingOptions, logRequests } from './core/http/logging.js';
import { describeRoutes } from './core/http/openapi.js';
import { serveWebApp } from './core/http/webApp.js';
import { createLedger } from './core/ledger/index.js';
import { createLive } from './core/live.js';
import { loadSecrets } from './core/secrets.js';
import { createTokens } from './core/tokens.js';
import { useZodShapes } from './core/validation.js';
import { liveSessions } from './crud/sessions.js';
import { createOutbox } from './services/outbox.js';

async function addCore(app, settings) {
  fs.mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const secrets = loadSecrets(settings.dataDir);
  const database = openDatabase(settings, app.log);
  const { db } = database;
  const ledger = createLedger(database, secrets, app.log);
  const live = createLive({ database, ledger, liveSessions: (ids) => liveSessions(db, ids), log: app.log });
  const outbox = createOutbox({ settings, db, secrets, log: app.log });
  app.addHook('onListen', async () => outbox.start());
  app.addHook('onClose', async () => {
    await outbox.stop();
    live.stop();
    return database.close();
  });
  await migrate(database, app.log);
  await live.start();

  const parts = {
    settings,
    secrets,
    tokens: createTokens(secrets, settings),
    database,
    db,
    ledger,
    live,
    outbox,
    routeTable: [],
  };
  for (const [name, part] of Object.entries(parts)) app.decorate(name, part);
  app.decorateRequest('caller', null);
}

/** The server, migrated and ready to listen. `extend(app)` runs before the routes are added; only tests give one. */
export async function buildApp(settings, extend) {
  const app = Fastify({
    ...loggingOptions(settings),
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
  });
  await addCore(app, settings);

  useZodShapes(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  app.addHook('onRoute', requirePermission);
  addHeaders(app, settings);
  logRequests(app);
  await app.register(cookie);
  await app.register(multipart, { limits: UPLOAD });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  // Small replies cost more to compress than to send.
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 16_384,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await addLimits(app, settings);
  await describeRoutes(app);
  await extend?.(app);
  await serveWebApp(app);
  await registerRoutes(app);
  return app;
}
