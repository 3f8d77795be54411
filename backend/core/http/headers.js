/** What the web app may load. react-native-web writes its styles inline; picked photos are blobs. */
export const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "frame-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

// Every reply starts from these, so whatever someone uploads can never run as a page of this site.
const DEFAULT_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cross-origin-resource-policy': 'same-origin',
  'cache-control': 'no-store',
};

export function addHeaders(app, { publicUrl }) {
  const headers = { ...DEFAULT_HEADERS };
  if (publicUrl?.startsWith('https:')) headers['strict-transport-security'] = 'max-age=31536000';

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers).header('x-request-id', request.id);
    done();
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    // Devices correct their own clocks by this.
    reply.header('x-server-time', Date.now());
    // A route may have promised a long life for the file that it then failed to find.
    if (reply.statusCode >= 400) reply.header('cache-control', 'no-store');
    done();
  });
}
