import { readdirSync } from 'node:fs';
import { findPostgres, startScratchCluster } from './postgres.js';
import { buildWebApp, EXPO_ENV, installAppPackages } from './prepare.js';
import { inRoot, node, npm } from './run.js';

const testsIn = (folder) =>
  readdirSync(inRoot(folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

const nodeTests = (files, folder) =>
  node(
    '--test',
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test-reporter=spec',
    '--test-concurrency=2',
    ...(files.length ? files : testsIn(folder)),
  );

const inApp = (...args) => npm('--prefix', inRoot('mobile'), 'run', '--silent', ...args);

/**
 * The stages of `npm test`, longest first. `folder` is where a stage's test files live. `setUp` runs before any stage
 * starts, and `run` hands its command to `exec`. A stage with `onRequest` runs only when named, or with --all.
 */
export const STAGES = [
  {
    name: 'browser',
    folder: 'e2e',
    async setUp() {
      await (await import('./chromium.js')).installChromium();
      await buildWebApp();
    },
    run: async (exec, files) => exec(node((await import('./chromium.js')).PLAYWRIGHT, 'test', ...files)),
  },
  {
    name: 'postgres',
    folder: 'backend/tests',
    missing: () =>
      !process.env.TEST_POSTGRES_URL &&
      !findPostgres() &&
      'PostgreSQL is not installed. Install it, or set POSTGRES_BIN or TEST_POSTGRES_URL.',
    async run(exec, files) {
      const cluster = process.env.TEST_POSTGRES_URL ? null : await startScratchCluster();
      const env = { TEST_POSTGRES_URL: cluster?.url ?? process.env.TEST_POSTGRES_URL };
      return exec(nodeTests(files, this.folder), env).finally(() => cluster?.remove());
    },
  },
  {
    name: 'sqlite',
    folder: 'backend/tests',
    run(exec, files) {
      return exec(nodeTests(files, this.folder), { TEST_POSTGRES_URL: undefined });
    },
  },
  {
    name: 'native',
    onRequest: true,
    setUp: installAppPackages,
    run: (exec) => exec(inApp('check:native'), EXPO_ENV),
  },
  {
    name: 'package',
    folder: 'scripts/tests',
    onRequest: true,
    setUp: buildWebApp,
    run(exec, files) {
      return exec(nodeTests(files, this.folder));
    },
  },
  {
    name: 'components',
    folder: 'mobile/tests',
    setUp: installAppPackages,
    run: (exec, files) => exec(inApp('test', '--', ...files.map((file) => inRoot(file))), EXPO_ENV),
  },
  { name: 'lint', run: (exec) => exec(npm('run', '--silent', 'lint')) },
  {
    name: 'unit',
    folder: 'domain/tests',
    run(exec, files) {
      return exec(nodeTests(files, this.folder));
    },
  },
];
