import { serveJobs } from '../workerPool.js';
import { solve } from './solve.js';

serveJobs(solve);
