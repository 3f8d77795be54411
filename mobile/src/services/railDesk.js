import { http } from './http';

const IMPORT_TIMEOUT_MS = 60_000;

/** Previews (`dryRun`) or applies a list, from a picked `file` or pasted `text`. `mapping` is `{field: column}`. */
export function importCarList({ file, text, mapping, ...choices }) {
  const data = new FormData();
  if (file) data.append('file', file.part);
  else data.append('text', text);
  const pairs = Object.entries(mapping ?? {}).map((pair) => pair.join(':'));
  return http.request({
    method: 'POST',
    url: '/railcars/import',
    params: { ...choices, mapping: pairs.join(',') || undefined },
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
    data,
  });
}

export const requestPlan = (input) => http.post('/switch-lists/plan', input);
