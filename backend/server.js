import { HOUR, MINUTE } from '../domain/calendar.js';
import { buildApp } from './app.js';
import { createCleanup } from './crud/cleanup.js';

function scheduleCleanup(app) {
  const cleanUp = createCleanup(app.db);
  const run = () => cleanUp(Date.now()).catch((error) => app.log.warn({ err: error }, 'cleanup failed'));
  const timers = [setTimeout(run, MINUTE), setInterval(run, HOUR)];
  app.addHook('onClose', async () => timers.forEach(clearTimeout));
}

/** Closing waits for connections, and a kept-alive one would stay open long after its last reply. */
function letConnectionsGo(app) {
  let sweeping;
  app.addHook('preClose', async () => {
    sweeping = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, 200);
  });
  app.addHook('onClose', async () => clearInterval(sweeping));
}

/** Starts listening, and gives the Fastify instance. */
export async function serve(settings, extend) {
  const app = await buildApp(settings, extend);
  scheduleCleanup(app);
  letConnectionsGo(app);
  await app.listen({ host: settings.host, port: settings.port });
  settings.publicUrl ??= app.listeningOrigin;
  return app;
}
