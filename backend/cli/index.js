import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readSettings } from '../core/settings.js';
import { VERSION } from '../core/version.js';

const HELP = `Transload Yard ${VERSION}

Usage:
  transload-yard                           Serve the API and the web app
  transload-yard backup [FILE]             Save the database, uploads and secret; the server may be running
  transload-yard restore FILE [--replace]  Restore into a stopped installation; --replace sets its data aside
  transload-yard reset-password EMAIL      Give an account a new password, and end its sign-ins
  transload-yard --help | --version

Settings come from the environment, or from a .env file in the working folder:
  HOST, PORT      Where to listen (127.0.0.1, 8080)
  DATA_DIR        The embedded database, uploads and secret (./data)
  DATABASE_URL    A PostgreSQL database to use in place of the embedded one
  PUBLIC_URL      The address that people use, which starts every link
  TRUST_PROXY     The addresses of reverse proxies whose X-Forwarded-For is believed
The rest are in docs/operations.md.`;

// How many arguments each takes, least and most. Each module's default export is `(settings, args, options)`.
const COMMANDS = {
  serve: { takes: [0, 0], load: () => import('./serve.js') },
  backup: { takes: [0, 1], load: () => import('./backup.js') },
  restore: { takes: [1, 1], load: () => import('./restore.js') },
  'reset-password': { takes: [1, 1], load: () => import('./resetPassword.js') },
};

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  replace: { type: 'boolean' },
};

async function run(words) {
  const { values, positionals } = parseArgs({ args: words, options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const [name = 'serve', ...args] = positionals;
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(`There is no command "${name}".\n\n${HELP}`);
  const { takes, load } = COMMANDS[name];
  if (args.length < takes[0] || args.length > takes[1]) throw new Error(`Wrong arguments for "${name}".\n\n${HELP}`);

  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings();
  await (await load()).default(settings, args, values);
}

export async function runCommandLine(words) {
  try {
    await run(words);
  } catch (error) {
    // A refused connection to a name with several addresses has a code and no message.
    console.error(process.env.LOG_LEVEL === 'debug' ? error : error.message || error.code);
    process.exit(1);
  }
}
