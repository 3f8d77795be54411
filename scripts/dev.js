import { watch } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildWebApp, EXPO_ENV, installAppPackages, prepareToServe } from './lib/prepare.js';
import { inRoot, launch, main, node } from './lib/run.js';

const QUIET_MS = 300;

function rebuildOnChange() {
  let builds = Promise.resolve();
  let timer;
  const rebuild = () => (builds = builds.then(buildWebApp).catch((error) => console.error(error.message)));
  for (const source of ['domain', 'mobile/src', 'mobile/App.js']) {
    watch(inRoot(source), { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(rebuild, QUIET_MS);
    });
  }
}

await main(async () => {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  await prepareToServe();
  await installAppPackages();
  rebuildOnChange();

  const children = [launch(node('--watch', '--watch-preserve-output', 'bin/transload-yard.js'))];
  if (phone) {
    const expo = inRoot('mobile', 'node_modules', 'expo', 'bin', 'cli');
    children.push(launch(node(expo, 'start', '--dev-client'), { cwd: inRoot('mobile'), env: EXPO_ENV }));
  }
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  for (const child of children) child.on('exit', (code) => process.exit(code));
});
