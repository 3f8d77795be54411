import { saveFile } from './deviceFiles';
import { send } from './http';

/** Fetches a file with the user's token, and hands it over as `saveFile` does. */
export async function saveServerFile(url, { name, params }) {
  const { data, headers } = await send({ method: 'GET', url, params, responseType: 'arraybuffer' });
  await saveFile({ name, type: headers['content-type'].split(';')[0], content: data });
}
