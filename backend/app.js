import fs from 'node:fs';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { notFound } from '../domain/errors.js';
import { registerRoutes } from './api/index.js';
import { requirePermission } from './api/toolkit.js';
import { openDatabase } from './core/database/index.js';
import { migrate } from './core/database/migrate.js';
import { sendError } from './core/errors.js';
import { addHeaders } from './core/http/headers.js';
import { serveWebApp } from './core/http/webApp.js';
import { createLedger } from './core/ledger/index.js';
import { createLive } from './core/live.js';
import { loadSecrets } from './core/secrets.js';
import { createTokens } from './core/tokens.js';
import { useZodShapes } from './core/validation.js';
import { liveSessions } from './crud/sessions.js';
import { createOutbox } from './services/outbox.js';

const openapi = {
  info: { title: 'Transload Yard API', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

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
  await migrate(database);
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
  const app = Fastify({ logger: { level: settings.logLevel } });
  await addCore(app, settings);

  useZodShapes(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  app.addHook('onRoute', requirePermission);
  addHeaders(app, settings);
  await app.register(cookie);
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  await extend?.(app);
  await serveWebApp(app);
  await registerRoutes(app);
  return app;
}
