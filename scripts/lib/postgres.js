import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, realpathSync } from 'node:fs';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './ports.js';
import { findOnPath, isExecutable, outputOf } from './run.js';

const DEBIAN_RELEASES = '/usr/lib/postgresql';

/** The folder that holds initdb and pg_ctl, or undefined when no PostgreSQL server is installed. */
export function findPostgres() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const onPath = findOnPath('initdb');
  if (onPath) return path.dirname(realpathSync(onPath));
  return (existsSync(DEBIAN_RELEASES) ? readdirSync(DEBIAN_RELEASES) : [])
    .sort((a, b) => b - a)
    .map((release) => path.join(DEBIAN_RELEASES, release, 'bin'))
    .find((folder) => isExecutable(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway cluster on loopback. It syncs to disk only when `durable`, as benchmarks need. */
export async function startScratchCluster({ durable = false } = {}) {
  const programs = findPostgres();
  const owner = clusterOwner();
  const folder = mkdtempSync(path.join(tmpdir(), 'yard-postgres-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const asOwner = { ...owner, cwd: folder, env: { ...process.env, PGDATA: path.join(folder, 'cluster') } };
  const pgCtl = path.join(programs, 'pg_ctl');
  const control = (...args) => outputOf([pgCtl, '--wait', '--log=log', ...args], asOwner);

  const password = randomBytes(16).toString('hex');
  const port = await freePort();
  writeFileSync(path.join(folder, 'password'), password, { mode: 0o644 });
  const initdb = ['--username=yard', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--locale=C'];
  await outputOf([path.join(programs, 'initdb'), ...initdb, '--no-sync'], asOwner);
  appendFileSync(
    path.join(asOwner.env.PGDATA, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\nmax_connections = 300\n` +
      `fsync = ${durable ? 'on' : 'off'}\n`,
  );

  // Synchronous, so that it can run as the process exits.
  function remove() {
    process.off('exit', remove);
    if (existsSync(path.join(asOwner.env.PGDATA, 'postmaster.pid'))) {
      execFileSync(pgCtl, ['stop', '--wait', '--mode=immediate'], { ...asOwner, stdio: 'ignore' });
    }
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', remove);
  await control('start');

  return {
    url: `postgres://yard:${password}@127.0.0.1:${port}/postgres`,
    stop: () => control('stop', '--mode=fast'),
    start: () => control('start'),
    remove,
  };
}
