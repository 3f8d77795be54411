import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { capture, node } from '../../../scripts/lib/run.js';

export const COMMAND = fileURLToPath(new URL('../../../bin/transload-yard.js', import.meta.url));

// Away from the checkout's .env, and from a database that the developer's shell may name.
const isolated = (env) => ({ cwd: os.tmpdir(), env: { DATABASE_URL: '', PUBLIC_URL: '', HOST: '', ...env } });

/** Runs `transload-yard` to its end, and gives `{code, output}`. */
export const runCommand = (args, env) => capture(node(COMMAND, ...args), isolated(env));

/** The real server in a process of its own, for what one process cannot show. `env` names at least DATA_DIR. */
export async function startProcess(env, [command, ...args] = node(COMMAND)) {
  const options = isolated({ PORT: '0', RATE_LIMITS: 'off', ...env });
  const child = spawn(command, args, { ...options, env: { ...process.env, ...options.env } });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));

  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        // The start is enough for any test, and a benchmark logs a great deal.
        if (output.length > 100_000) return;
        output += text;
        const listening = /Server listening at (http:[^"]+)/.exec(output);
        if (listening) resolve(listening[1]);
      });
    }
    ended.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
