import rateLimit from '@fastify/rate-limit';
import { RuleError } from '../../../domain/errors.js';

const MEGABYTE = 1024 * 1024;

// docs/operations.md states each of these. The limits on text and lists are in domain/shapes.js.
export const BODY_BYTES = MEGABYTE;
export const NESTING = 20;
export const REQUEST_MS = 5 * 60_000;
export const UPLOAD = { fileSize: 25 * MEGABYTE, files: 1, fields: 20, fieldSize: 8192, parts: 21 };
export const PER_MINUTE = { device: 6000, address: 1200, signUp: 60 };

export function isTooDeep(value, levels = NESTING) {
  if (value === null || typeof value !== 'object') return false;
  return levels === 0 || Object.values(value).some((inner) => isTooDeep(inner, levels - 1));
}

/** Past the limit a connection is answered with 503 and closed. Well past it, it is not accepted. */
function limitConnections(app, { maxConnections }) {
  let open = 0;
  const extra = new WeakSet();
  app.server.maxConnections = maxConnections + 500;
  app.server.on('connection', (socket) => {
    if (++open > maxConnections) extra.add(socket);
    socket.once('close', () => open--);
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (!extra.has(request.raw.socket)) return done();
    reply.header('connection', 'close').header('retry-after', 5);
    done(new RuleError('unavailable', 'The server has too many connections. Try again shortly'));
  });
}

/** Each signed-in device has its own allowance, so a crew behind one address never shares one. */
async function limitRate(app) {
  async function keyGenerator(request) {
    if (request.routeOptions.url === '/auth/sign-up') return `signUp ${request.ip}`;
    const token = request.headers.authorization?.slice('Bearer '.length);
    const sessionId = token && (await app.tokens.sessionIdOf(token));
    return sessionId ? `device ${sessionId}` : `address ${request.ip}`;
  }
  await app.register(rateLimit, {
    global: false,
    cache: 20_000,
    timeWindow: 60_000,
    keyGenerator,
    max: (request, key) => PER_MINUTE[key.split(' ', 1)[0]],
    allowList: (request) => request.routeOptions.config.unlimited,
  });
  app.addHook('onRequest', app.rateLimit());
}

export async function addLimits(app, settings) {
  limitConnections(app, settings);
  if (settings.rateLimits) await limitRate(app);
}
