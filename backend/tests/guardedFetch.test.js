import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { AddressRefused, createGuardedFetch } from '../services/companyLogin/guardedFetch.js';

const PUBLIC_ADDRESS = '93.184.215.14';

/** Both the resolver and the dialler are fakes, so no connection is opened even if the guard is wrong. */
function guardWith(answers, options) {
  const dialled = [];
  const guardedFetch = createGuardedFetch({
    resolve: async (hostname) => answers(hostname).map((address) => ({ address })),
    dial(addresses, _target, done) {
      dialled.push(...addresses.map(({ address }) => address));
      done(new Error('The test opens no connections'), null);
    },
    ...options,
  });
  return { guardedFetch, dialled };
}

describe('the address guard', () => {
  const notPublic = `127.0.0.1 127.8.8.8 0.0.0.0 10.0.0.5 172.16.0.1 192.168.1.1 169.254.10.10 100.64.0.1 198.18.0.1
    224.0.0.1 255.255.255.255 :: ::1 fe80::1 fd12::1 fec0::1 ::ffff:10.0.0.5 ::ffff:7f00:1 ::a00:5 64:ff9b::a00:5
    2002:a00:5::1`.split(/\s+/);

  test('refuses a name with any answer that is not public', async () => {
    for (const address of notPublic) {
      const { guardedFetch, dialled } = guardWith(() => [PUBLIC_ADDRESS, address]);
      await assert.rejects(guardedFetch('https://login.test/'), AddressRefused, address);
      assert.deepEqual(dialled, []);
    }
  });

  test('sees through other spellings of an address', async () => {
    const { guardedFetch, dialled } = guardWith((hostname) => [hostname]);
    for (const host of ['2130706433', '0x7f.1', '012.0.0.5', '[::ffff:10.0.0.5]', 'login.test@10.0.0.5']) {
      await assert.rejects(guardedFetch(`https://${host}/`), AddressRefused, host);
    }
    assert.deepEqual(dialled, []);
  });

  test('dials the address that it checked, and checks again at each fetch', async () => {
    const answers = [[PUBLIC_ADDRESS], ['10.0.0.5']];
    const { guardedFetch, dialled } = guardWith(() => answers.shift());
    await assert.rejects(guardedFetch('https://login.test/'), /fetch failed/);
    await assert.rejects(guardedFetch('https://login.test/'), AddressRefused);
    assert.deepEqual(dialled, [PUBLIC_ADDRESS]);
  });

  test('the loopback setting opens neither plain HTTP nor private networks', async () => {
    const { guardedFetch, dialled } = guardWith((name) => [name === 'login.test' ? PUBLIC_ADDRESS : '10.0.0.5'], {
      allowLoopback: true,
    });
    for (const url of ['http://login.test/', 'https://inside.test/', 'ftp://login.test/']) {
      await assert.rejects(guardedFetch(url), AddressRefused, url);
    }
    assert.deepEqual(dialled, []);
  });
});

describe('a guarded fetch from a loopback server', () => {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    if (request.url === '/moved') response.writeHead(302, { location: '/target' }).end();
    else if (request.url === '/huge') response.setHeader('content-encoding', 'gzip').end(gzipSync(Buffer.alloc(2e6)));
    else response.end(request.headers.host);
  });
  const guardedFetch = createGuardedFetch({
    allowLoopback: true,
    resolve: async () => [{ address: '127.0.0.1', family: 4 }],
  });
  const host = () => `login.localhost:${server.address().port}`;
  before(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  after(() => server.close());

  test('keeps the host name', async () => {
    assert.equal(await (await guardedFetch(`http://${host()}/`)).text(), host());
  });

  test('follows no redirect', async () => {
    await assert.rejects(guardedFetch(`http://${host()}/moved`), /fetch failed/);
    assert.ok(!paths.includes('/target'));
  });

  test('stops reading a reply that unpacks to more than the limit', async () => {
    await assert.rejects(guardedFetch(`http://${host()}/huge`), /too large/);
  });
});
