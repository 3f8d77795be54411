import { AccountingError } from '../accountingError.js';

export const FAULT = { duplicateRequest: '600', throttled: '3001', duplicateName: '6240' };
const BAD_REFERENCE = new Set(['610', '2500']);
const LOST_ACCESS = new Set(['120', '3100', '3200']);

/** A fault can come with HTTP 200, inside a query's reply, or with lower-case keys. */
function faultIn(json) {
  const fault = json?.Fault ?? json?.QueryResponse?.Fault ?? json?.fault;
  if (!fault) return null;
  const errors = fault.Error ?? fault.error ?? [];
  const sentences = errors.flatMap((error) => [error.Message ?? error.message, error.Detail ?? error.detail]);
  return {
    code: errors[0]?.code,
    isSystemFault: fault.type === 'SystemFault',
    text: [...new Set(sentences.filter(Boolean))].join(': '),
  };
}

/** The error that a reply amounts to, or null when it is a success. */
export function errorIn({ status, text, json, traceId }) {
  const fault = faultIn(json);
  const code = fault?.code ?? (json ? undefined : /<Error code="0*(\d+)"/.exec(text)?.[1]);
  const error = (outcome, message) =>
    new AccountingError(outcome, message, { code, traceId, isStaleMatch: BAD_REFERENCE.has(code) });

  if (status === 429 || code === FAULT.throttled) return error('unknown', 'QuickBooks is busy. Try again in a minute.');
  if (status === 401 || LOST_ACCESS.has(code))
    return error('reconnect', 'QuickBooks no longer accepts this connection.');
  if (fault && status < 500 && !fault.isSystemFault && code !== FAULT.duplicateRequest) {
    return error('refused', `QuickBooks refused: ${fault.text}`);
  }
  if (fault || !json || status >= 300) return unclearReply({ code, traceId });
  return null;
}

export const unclearReply = (details) =>
  new AccountingError('unknown', 'QuickBooks gave no clear answer. Try again in a few minutes.', details);
