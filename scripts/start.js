import { prepareToServe } from './lib/prepare.js';
import { main } from './lib/run.js';

await main(prepareToServe);
await import('../bin/transload-yard.js');
