import { seedDemo, startDemoServices } from '../../../demo/seed.js';
import { startServer } from './server.js';

/** A test server that holds the demo yard. Gives the server's fields and the demo's together. */
export async function startDemoServer({ env } = {}) {
  const beside = await startDemoServices();
  const server = await startServer({ env: { ...beside.env, ...env } });
  const stop = () => server.stop().finally(beside.close);
  try {
    return { ...(await seedDemo(server.url, beside)), ...server, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
