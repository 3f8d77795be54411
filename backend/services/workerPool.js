import { parentPort, Worker } from 'node:worker_threads';

const THREADS = 2;
const IDLE_MS = 5 * 60_000;
const HEAP_MEGABYTES = 512;

/** The job ran out of time or memory, and its thread was ended. */
export class JobTooLarge extends Error {}

/**
 * Runs the jobs of one worker file on up to two threads, so that heavy work never holds up other requests.
 * Threads start when first needed, stay warm for a while, and never keep the process alive when idle.
 */
export function createWorkerPool(file, { timeoutMs }) {
  const idle = new Map();
  const waiting = [];
  let running = 0;

  function take() {
    const [worker] = idle.keys();
    if (!worker) return new Worker(file, { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES } });
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    return worker;
  }

  function rest(worker) {
    const retire = () => idle.delete(worker) && worker.terminate();
    idle.set(worker, setTimeout(retire, IDLE_MS).unref());
    worker.unref();
  }

  function runOn(worker, input) {
    let timer;
    return new Promise((resolve, reject) => {
      const fail = (error) => {
        worker.terminate();
        reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new JobTooLarge() : error);
      };
      timer = setTimeout(() => fail(new JobTooLarge()), timeoutMs);
      worker.on('error', fail).once('message', (output) => {
        worker.off('error', fail);
        rest(worker);
        resolve(output);
      });
      worker.postMessage(input);
    }).finally(() => clearTimeout(timer));
  }

  return async function run(input) {
    if (running < THREADS) running += 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await runOn(take(), input);
    } finally {
      if (waiting.length) waiting.shift()();
      else running -= 1;
    }
  };
}

/** The worker file's side: answers each job with `work(input)`. An exception fails that job. */
export function serveJobs(work) {
  parentPort.on('message', async (input) => parentPort.postMessage(await work(input)));
}
