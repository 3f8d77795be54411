import { TASK_LINKS } from './tasks.js';

/** The table behind each kind of owner. */
export const PHOTO_OWNERS = { ...TASK_LINKS, task: 'tasks' };

export const MAX_PHOTOS_A_PICK = 10;
export const PHOTO_LONG_SIDE = 1600;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
