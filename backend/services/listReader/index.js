import { invalid, RuleError } from '../../../domain/errors.js';
import { createWorkerPool, JobTooLarge } from '../workerPool.js';

const readOnThread = createWorkerPool(new URL('./worker.js', import.meta.url), { timeoutMs: 15_000 });

/** `readList` on another thread, with its refusals as the API's. */
export async function readListAside(input) {
  const { list, refusal } = await readOnThread(input).catch((error) => {
    if (!(error instanceof JobTooLarge)) throw error;
    return { refusal: { message: 'This list takes too long to read. Split it in two.', tooLarge: true } };
  });
  if (refusal) throw refusal.tooLarge ? new RuleError('too_large', refusal.message) : invalid(refusal.message, 'file');
  return list;
}
