import { buildWebApp, prepareToServe } from './lib/prepare.js';
import { main } from './lib/run.js';

// npm runs "prepare" before it packs, and at the end of its own install, which must not start another.
await main(process.env.npm_lifecycle_event === 'prepare' ? buildWebApp : prepareToServe);
