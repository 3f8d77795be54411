import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { Agent, setGlobalDispatcher } from 'undici';
import { freePort } from '../../scripts/lib/ports.js';
import { findOnPath, inRoot, isExecutable, launch, outputOf } from '../../scripts/lib/run.js';
import { apiClient, createCompany, PASSWORD } from './support/company.js';
import { eventually } from './support/eventually.js';
import { SQLITE_ONLY, temporaryFolder } from './support/installation.js';
import { listenAs } from './support/live.js';
import { photoForm, samplePhoto } from './support/photos.js';
import { startServer } from './support/server.js';

const NGINX = findOnPath('nginx') ?? ['/usr/sbin/nginx'].find(isExecutable);

/** deploy/nginx.conf as it stands, but for its ports and its certificate. */
async function startNginx(folder, { https, http, upstream }) {
  const certificate = '-x509 -newkey rsa:2048 -nodes -subj /CN=yard -addext subjectAltName=IP:127.0.0.1';
  await outputOf(['openssl', 'req', ...certificate.split(' '), '-keyout', 'privkey.pem', '-out', 'fullchain.pem'], {
    cwd: folder,
  });
  const site = fs
    .readFileSync(inRoot('deploy', 'nginx.conf'), 'utf8')
    .replace('127.0.0.1:8080', upstream)
    .replace('listen 443', `listen 127.0.0.1:${https}`)
    .replace('listen 80', `listen 127.0.0.1:${http}`)
    .replaceAll('/etc/letsencrypt/live/yard.example.com', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((use) => `${use}_temp_path ${use};`)
    .join('');
  const whole = `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${scratch}\n${site} }`;
  fs.writeFileSync(path.join(folder, 'nginx.conf'), whole);
  return launch([NGINX, '-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
}

test(
  'the nginx example carries HTTPS, uploads and live updates',
  NGINX ? SQLITE_ONLY : { skip: 'nginx is not installed' },
  async (t) => {
    const [folder, https, http] = [temporaryFolder(), await freePort(), await freePort()];
    const url = `https://127.0.0.1:${https}`;
    const server = await startServer({ env: { PUBLIC_URL: url, TRUST_PROXY: '127.0.0.1' } });
    t.after(server.stop);
    const nginx = await startNginx(folder, { https, http, upstream: new URL(server.url).host });
    t.after(() => nginx.kill() && once(nginx, 'close'));
    const ca = fs.readFileSync(path.join(folder, 'fullchain.pem'));
    setGlobalDispatcher(new Agent({ connect: { ca } }));
    await eventually(() => apiClient(url).get('/health'));

    const company = await createCompany({ url });
    const device = await listenAs(company.admin, { ca });
    const car = await company.place((await company.addTrack(3)).spots[1], await company.addCar());
    await device.heard(({ rows }) => rows?.railcars?.[0].spotId === car.spotId);

    const large = await samplePhoto(1600);
    assert.ok(large.size > 1024 * 1024, 'more than nginx lets through by default');
    const photo = await company.admin.post('/photos', photoForm({ ownerType: 'railcar', ownerId: car.id }, large));
    assert.ok(photo.url.startsWith(`${url}/`));

    const credentials = { email: company.admin.email, password: PASSWORD };
    const { headers } = await company.anyone.request('POST', '/auth/sign-in', credentials, { 'x-client': 'web' });
    assert.match(headers.get('set-cookie'), /HttpOnly; Secure/);
    const plain = await fetch(`http://127.0.0.1:${http}/app/`, { redirect: 'manual' });
    assert.deepEqual([plain.status, plain.headers.get('location')], [301, 'https://127.0.0.1/app/']);
  },
);
