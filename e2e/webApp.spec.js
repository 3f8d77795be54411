import { expect, test } from './support/index.js';

test('the root address opens the web app, which runs under its content policy', async ({ openApp, server }) => {
  const page = await openApp(null);
  const reply = await page.goto(server.url);
  expect(reply.url()).toBe(`${server.url}/app/`);
  await expect(page.locator('#root > *').first()).toBeAttached();
});

test('the web app is sent compressed, and only its hashed files are kept for long', async ({ request, server }) => {
  const screen = await request.get(`${server.url}/app/railcars/any-screen`);
  expect(screen.headers()).toMatchObject({ 'cache-control': 'no-cache', 'content-encoding': 'br' });
  expect(screen.headers()['content-security-policy']).toContain("default-src 'self'");

  const [, script] = /<script src="([^"]+)"/.exec(await screen.text());
  const bundle = await request.get(server.url + script, { headers: { 'accept-encoding': 'gzip' } });
  expect(bundle.headers()).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });

  const gone = await request.get(`${server.url}/app/old-${'0'.repeat(32)}.js`);
  expect([gone.status(), gone.headers()['cache-control']]).toEqual([404, 'no-store']);
});
