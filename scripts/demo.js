import { prepareToServe } from './lib/prepare.js';
import { main } from './lib/run.js';

await main(async () => {
  await prepareToServe();
  await import('../demo/serve.js');
});
