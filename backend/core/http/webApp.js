import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { RuleError } from '../../../domain/errors.js';
import { PAGE_POLICY } from './headers.js';

const FOLDER = fileURLToPath(new URL('../../../dist/app', import.meta.url));
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const IS_FILE = /^[\w./@-]+\.\w+$/;

const PAGE = { config: { permission: 'anyone', unlimited: true }, schema: { hide: true }, compress: false };

/** Serves the built web app at /app/. Every address that is not a file is one of the app's own screens. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, {
    root: FOLDER,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  for (const url of ['/', '/app']) app.get(url, PAGE, (request, reply) => reply.redirect('/app/'));

  app.get('/app/*', PAGE, (request, reply) => {
    const file = IS_FILE.test(request.params['*']) ? request.params['*'] : 'index.html';
    if (!existsSync(FOLDER)) throw new RuleError('unavailable', 'The web app is not built. Run: npm run build');
    const neverChanges = HAS_CONTENT_HASH.test(path.basename(file));
    return reply
      .header('content-security-policy', PAGE_POLICY)
      .header('cache-control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
