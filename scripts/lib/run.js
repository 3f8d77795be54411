// Everything that runs before the first install imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** The command line for the npm that started this script, which also works where `npm` is a .cmd file. */
export const npm = (...args) =>
  process.env.npm_execpath ? [process.execPath, process.env.npm_execpath, ...args] : ['npm', ...args];

export const node = (...args) => [process.execPath, ...args];

export function launch([command, ...args], { env, ...options } = {}) {
  return spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env: { ...process.env, ...env } });
}

/** Runs a command with its output shown, and throws unless it succeeds. */
export async function run(commandLine, options) {
  const [code] = await once(launch(commandLine, options), 'close');
  if (code !== 0) throw new Error(`This command failed: ${commandLine.join(' ')}`);
}

/** Runs a command to its end and gives `{code, output}`. With `echo`, the output is also shown as it comes. */
export async function capture(commandLine, { echo = false, ...options } = {}) {
  const child = launch(commandLine, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (echo) process.stdout.write(text);
    });
  }
  const [code] = await once(child, 'close');
  return { code, output };
}

/** Runs a command quietly and gives its output, which goes into the error if it fails. */
export async function outputOf(commandLine, options) {
  const { code, output } = await capture(commandLine, options);
  if (code !== 0) throw new Error(`This command failed: ${commandLine.join(' ')}\n${output}`);
  return output;
}

export function isExecutable(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findOnPath(...names) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(isExecutable);
}

/** npm hands a SIGTERM to the shell that it runs a script in, and that shell dies without passing it on. */
function endWithNpm() {
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 250).unref();
}

/** Runs a script's body, and ends with a plain message instead of a stack trace when it fails. */
export async function main(work) {
  if (process.env.npm_lifecycle_event) endWithNpm();
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
