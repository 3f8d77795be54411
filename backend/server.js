import { buildApp } from './app.js';

/** Starts listening, and gives the Fastify instance. */
export async function serve(settings, extend) {
  const app = await buildApp(settings, extend);
  await app.listen({ host: settings.host, port: settings.port });
  settings.publicUrl ??= app.listeningOrigin;
  return app;
}
