import fs from 'node:fs/promises';
import { z } from 'zod';
import { MAX_PHOTO_BYTES, PHOTO_OWNERS } from '../../domain/crew/photos.js';
import { mayWorkOn } from '../../domain/crew/tasks.js';
import { forbidden } from '../../domain/errors.js';
import { choice, id, instant, optional } from '../../domain/shapes.js';
import { receiveUpload } from '../core/http/upload.js';
import { pageOf } from '../core/paging.js';
import { matching, needRow, rowsOf } from '../crud/records.js';
import { pageQuery, pageShape, queryFlag, recordShape } from '../schemas/common.js';
import { photoPath, storePhoto } from '../services/photoFiles.js';

const form = z.object({ id: optional(id), ownerType: choice(PHOTO_OWNERS), ownerId: id, takenAt: optional(instant) });
const photo = recordShape('photos').extend({ url: z.url() });

export default function photoRoutes(api, { db, settings }) {
  const withUrl = (row) => ({ ...row, url: `${settings.publicUrl}/photos/${row.id}/file` });

  async function receive(request) {
    const limit = { maxBytes: MAX_PHOTO_BYTES, tooLarge: 'A photo may be up to 15 MB' };
    const { fields: given, bytes } = await receiveUpload(request, limit);
    const { companyId, userId, role } = request.caller;
    const { ownerType, ownerId } = given;
    const owner = await needRow(db, companyId, PHOTO_OWNERS[ownerType], ownerId);
    if (ownerType === 'task' && !mayWorkOn({ id: userId, role }, owner)) throw forbidden();
    const fields = { ...given, ...(await storePhoto(settings.dataDir, companyId, bytes)) };
    return { fields, fingerprint: fields };
  }

  api.write(
    'POST',
    '/photos',
    {
      permission: 'photos.add',
      summary: 'Upload a photo of up to 15 MB: multipart ownerType, ownerId, takenAt?, then file',
      status: 201,
      form,
      reply: photo,
      prepare: receive,
    },
    (tx, input, { fields }) =>
      tx.run((records, act) => {
        const made = { id: fields.id ?? act.newId('photo'), takenAt: fields.takenAt ?? act.now, byUserId: act.user.id };
        return withUrl(records.add('photos', { ...fields, ...made }));
      }),
  );

  api.read(
    '/photos',
    { summary: 'List photos, oldest first', query: { ownerId: optional(id), ...pageQuery }, reply: pageShape(photo) },
    async ({ companyId }, { ownerId, ...paging }) => {
      const query = matching(rowsOf(db, companyId, 'photos'), { ownerId });
      const page = await pageOf(query, { orderBy: ['takenAt', 'id'] }, paging);
      return { ...page, items: page.items.map(withUrl) };
    },
  );

  api.read('/photos/:id', { summary: 'One photo', reply: photo }, async ({ companyId }, input) =>
    withUrl(await needRow(db, companyId, 'photos', input.id)),
  );

  api.read(
    '/photos/:id/file',
    { summary: "A photo's image", query: { thumbnail: queryFlag } },
    async ({ companyId, reply }, { id: photoId, thumbnail }) => {
      const { file, type } = await needRow(db, companyId, 'photos', photoId);
      reply.type(thumbnail ? 'image/jpeg' : type).header('cache-control', 'private, no-cache');
      return fs.readFile(photoPath(settings.dataDir, companyId, file, { thumbnail }));
    },
  );
}
