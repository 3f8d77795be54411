import { AccountingError } from '../accountingError.js';

// Intuit cuts a request off at 120 s. Waiting longer means that none of ours still runs there once we give up.
export const REQUEST_TIMEOUT_MS = 125_000;

/** `json` is null when the reply is something else: throttling answers in XML, and gateways in HTML. */
export async function exchange(url, { method = 'POST', headers, body, timeoutMs = REQUEST_TIMEOUT_MS }) {
  try {
    const response = await fetch(url, {
      method,
      headers: { accept: 'application/json', ...headers },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json') && text !== '';
    return {
      status: response.status,
      text,
      json: isJson ? JSON.parse(text) : null,
      traceId: response.headers.get('intuit_tid'),
    };
  } catch (cause) {
    throw new AccountingError('unknown', 'QuickBooks did not answer. Try again in a few minutes.', { cause });
  }
}
