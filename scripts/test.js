import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs, stripVTControlCharacters } from 'node:util';
import { installServerPackages } from './lib/prepare.js';
import { capture, main, ROOT } from './lib/run.js';
import { STAGES } from './lib/stages.js';

const USAGE = `Usage: npm test -- [--all] [stage…] [file…]\nStages: ${STAGES.map(({ name }) => name).join(', ')}`;

/** The stages to run, each with the files that it is limited to. */
function choose(words, all) {
  const named = STAGES.filter(({ name }) => words.includes(name));
  const files = words
    .filter((word) => !named.some(({ name }) => name === word))
    .map((file) => path.relative(ROOT, path.resolve(file)).replaceAll(path.sep, '/'));
  const filesOf = ({ folder }) => files.filter((file) => file.startsWith(`${folder}/`));
  const unknown = files.find((file) => !STAGES.some((stage) => filesOf(stage).includes(file)));
  if (unknown) throw new Error(`${unknown} is neither a stage nor a test file.\n${USAGE}`);

  const isWanted = (stage) => (files.length ? filesOf(stage).length > 0 : all || !stage.onRequest);
  return (named.length ? named : STAGES.filter(isWanted)).map((stage) => ({ stage, files: filesOf(stage) }));
}

/** Reads the closing counts of node:test, jest or Playwright. A stage that has none counts as one check. */
function tally({ code, output }) {
  const text = stripVTControlCharacters(output);
  const count = (nodeWord, word) => {
    const closing = new RegExp(`^ℹ ${nodeWord} (\\d+)$|^Tests:.*?(\\d+) ${word}|^ +(\\d+) ${word}\\b`, 'gm');
    return Number([...text.matchAll(closing)].at(-1)?.slice(1).find(Boolean) ?? 0);
  };
  const counts = { passed: count('pass', 'passed'), failed: count('fail', 'failed') };
  return code === 0 ? { ...counts, passed: counts.passed || 1 } : { ...counts, failed: counts.failed || 1 };
}

async function runStage({ stage, files }, { echo, mayBeSkipped }) {
  const missing = stage.missing?.();
  if (missing) return { passed: 0, failed: mayBeSkipped ? 0 : 1, note: `SKIPPED: ${missing}` };
  console.log(`▶ ${stage.name}`);
  const started = Date.now();
  const result = await stage.run((commandLine, env) => capture(commandLine, { env, echo }), files);
  const counts = tally(result);
  const note = `${counts.passed} ok, ${counts.failed} failing, in ${Math.round((Date.now() - started) / 1000)} s`;
  if (!echo && result.code !== 0) console.log(result.output);
  console.log(`${result.code === 0 ? '✔' : '✖'} ${stage.name}: ${note}`);
  return { ...counts, note };
}

await main(async () => {
  const { values, positionals } = parseArgs({ options: { all: { type: 'boolean' } }, allowPositionals: true });
  const chosen = choose(positionals, values.all);
  // Exiting, unlike dying of the signal, lets a scratch cluster remove itself.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));

  await installServerPackages();
  for (const { stage } of chosen) await stage.setUp?.();

  const options = { echo: chosen.length === 1, mayBeSkipped: !values.all && !positionals.includes('postgres') };
  const results = new Map();
  const waiting = [...chosen];
  // A stage keeps about two cores busy.
  const lanes = Array.from({ length: Math.ceil(availableParallelism() / 2) }, async () => {
    for (let next; (next = waiting.shift());) results.set(next.stage.name, await runStage(next, options));
  });
  await Promise.all(lanes);

  const total = (key) => [...results.values()].reduce((sum, result) => sum + result[key], 0);
  console.log();
  for (const [name, { note }] of results) console.log(`${name.padEnd(12)}${note}`);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') ? 1 : 0;
});
