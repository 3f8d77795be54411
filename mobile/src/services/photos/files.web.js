import { storage } from '../storage';

// A blob: address dies with the page, so the bytes themselves are stored.
const keyOf = (id) => `photo-bytes/${id}`;

export const keepFile = async (id, uri) => storage.write([[keyOf(id), await (await fetch(uri)).blob()]]);
export const formPart = async (id) => (await storage.read([keyOf(id)]))[0];
export const localUri = async (id) => URL.createObjectURL(await formPart(id));
export const dropFile = (id) => storage.remove([keyOf(id)]);
