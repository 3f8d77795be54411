import { serveJobs } from '../workerPool.js';
import { ListRefusal } from './ListRefusal.js';
import { readList } from './readList.js';

serveJobs(async (input) => {
  try {
    return { list: await readList(input) };
  } catch (error) {
    if (!(error instanceof ListRefusal)) throw error;
    return { refusal: { message: error.message, tooLarge: error.tooLarge } };
  }
});
