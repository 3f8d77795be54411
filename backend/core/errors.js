import { invalid, notFound, RuleError } from '../../domain/errors.js';
import { isOutOfSpace, violationOf } from './database/index.js';

// Every other code of a RuleError is a conflict, 409.
const STATUSES = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  unavailable: 503,
};

const VIOLATIONS = {
  unique: 'That already exists',
  reference: 'Other records depend on this one, or one that it names is missing',
};

/** The refusal that an error stands for, or null when the fault is ours. */
function refusalOf(error, request) {
  if (error instanceof RuleError) return error;
  if (isOutOfSpace(error)) {
    request.log.error({ err: error }, 'the disk is full');
    return new RuleError('unavailable', 'The server’s disk is full, so nothing was saved');
  }
  const violation = violationOf(error);
  if (violation === 'reference' && request.method === 'DELETE') {
    return invalid('Other records depend on this one, so it cannot be deleted. Deactivate it instead');
  }
  if (violation) return invalid(VIOLATIONS[violation]);
  if (error.statusCode === 404) return notFound('address');
  if (error.statusCode === 413) return new RuleError('too_large', 'That is too large to send');
  if (error.statusCode === 429) return new RuleError('rate_limited', 'Too many requests. Try again in a minute');
  return error.statusCode >= 400 && error.statusCode < 500 ? invalid(error.message) : null;
}

export function sendError(error, request, reply) {
  const refusal = refusalOf(error, request);
  reply.type('application/json');
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    return reply.code(500).send({ error: { code: 'server_error', message: 'Something went wrong on the server' } });
  }
  const { code, message, fields, details } = refusal;
  return reply.code(STATUSES[code] ?? 409).send({ error: { code, message, fields, details } });
}
