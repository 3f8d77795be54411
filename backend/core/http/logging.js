import { randomUUID } from 'node:crypto';
import { LogController } from 'fastify';

// A database's error can quote a whole row, and a library's can carry the request that it sent, so only these are logged.
const errorFields = ({ name, code, message, stack, cause }) => ({ name, code, message, stack, cause: cause?.message });

export const loggingOptions = ({ logLevel }) => ({
  logger: { level: logLevel, serializers: { err: errorFields } },
  logController: new LogController({ disableRequestLogging: true }),
  genReqId: () => randomUUID(),
});

/** One line a request. Headers, queries and bodies are left out, as they carry tokens. */
export function logRequests(app) {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method, url, ip, caller } = request;
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    const line = { method, path: url.split('?', 1)[0], status, ms: Math.round(elapsedTime), ip };
    request.log[level]({ ...line, companyId: caller?.companyId, userId: caller?.userId }, 'request');
    done();
  });
}
