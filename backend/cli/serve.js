import { serve } from '../server.js';

const GRACE_MS = 20_000;

/** Finishes the requests in hand, then exits. */
async function shutDown(app, signal) {
  app.log.info({ signal }, 'shutting down');
  setTimeout(() => {
    app.log.warn('some requests did not finish in time');
    process.exit(1);
  }, GRACE_MS);
  await app.close();
  process.exit(0);
}

export default async function serveCommand(settings) {
  const app = await serve(settings).catch((error) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to another.`) : error;
  });
  // npm passes a signal on to a script that the terminal has signalled already.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= shutDown(app, signal)));
  console.error(`\nTransload Yard is at ${settings.publicUrl}/app/\n`);
}
