import { createHash } from 'node:crypto';
import { seededRandom } from '../../backend/services/switchPlanner/random.js';

/** Repeatable choices from a seed, which may be any text. */
export function createRandom(seed) {
  const { next, below, pick } = seededRandom(createHash('sha256').update(String(seed)).digest().readUInt32LE());
  return { fraction: next, between: (low, high) => low + below(high - low + 1), pick };
}
