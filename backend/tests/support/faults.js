import { setTimeout as sleep } from 'node:timers/promises';

const REFUSALS = {
  fail: [503, { code: 'unavailable', message: 'The server is not available' }],
  conflict: [409, { code: 'spot_taken', message: 'Spot taken — refresh' }],
  expire: [401, { code: 'unauthenticated', message: 'Sign in again' }],
};

/**
 * Switches that make the real routes misbehave. `faults.add(kind, {match, times, ms})` affects the next `times` (1)
 * requests whose "METHOD /url" fits `match`. Kinds: delay (by `ms`), fail, conflict, expire, dropRequest, and dropReply,
 * which does the work and then cuts the connection.
 */
export function createFaults() {
  let rules = [];

  function take(request) {
    const rule = rules.find(({ match, times }) => times > 0 && match.test(`${request.method} ${request.url}`));
    if (rule) rule.times--;
    return rule;
  }

  return {
    add: (kind, { match = /^(POST|PATCH|DELETE) \/(?!auth)/, times = 1, ms = 0 } = {}) =>
      rules.push({ kind, match, times, ms }),
    clear: () => (rules = []),

    install(app) {
      app.decorateRequest('dropsReply', false);
      app.addHook('onRequest', async (request, reply) => {
        const { kind, ms } = take(request) ?? {};
        if (kind === 'delay') await sleep(ms);
        if (kind === 'dropReply') request.dropsReply = true;
        if (kind === 'dropRequest') reply.hijack().raw.destroy();
        if (kind in REFUSALS) return reply.code(REFUSALS[kind][0]).send({ error: REFUSALS[kind][1] });
      });
      app.addHook('onSend', (request, reply, payload, done) => {
        if (request.dropsReply) reply.raw.destroy();
        done();
      });
    },
  };
}
