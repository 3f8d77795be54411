import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../backend/core/settings.js';
import { serve } from '../backend/server.js';
import { ROLES } from '../domain/permissions.js';
import { seedDemo, startDemoServices } from './seed.js';

const DATA_DIR = fileURLToPath(new URL('../data-demo', import.meta.url));

// Only these are taken from the environment, so the demo never reaches a real database, mail server or set of books.
const { HOST, PORT, PUBLIC_URL } = process.env;

const beside = await startDemoServices();
const settings = readSettings({ HOST, PORT, PUBLIC_URL, DATA_DIR, LOG_LEVEL: 'warn', ...beside.env });
// Its cars' times count back from now, so an old demo would be all demurrage.
rmSync(DATA_DIR, { recursive: true, force: true });
const app = await serve(settings);
const demo = await seedDemo(app.listeningOrigin, { ...beside, onPart: (name) => console.log(`Demo yard: ${name}…`) });

console.log(`\nThe demo yard is at ${settings.publicUrl}/app/ and starts afresh each time.\n`);
console.log('Its QuickBooks is a stand-in on this computer: nothing is sent to Intuit.\n');
for (const { user } of Object.values(demo.as)) console.log(`  ${ROLES[user.role].label.padEnd(14)}${user.email}`);
console.log(`\n  Password      ${demo.password}\n`);
