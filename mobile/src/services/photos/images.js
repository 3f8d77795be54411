import { http } from '../http';

const asDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** An address that an Image can show without a token of its own. */
export const fetchImage = async (id, { thumbnail }) =>
  asDataUri(
    await http.request({ method: 'GET', url: `/photos/${id}/file`, params: { thumbnail }, responseType: 'blob' }),
  );
