import fs from 'node:fs/promises';
import { z } from 'zod';
import { invalid } from '../../domain/errors.js';
import { DOCUMENT_KINDS, DOCUMENT_LIMIT, MAX_DOCUMENT_BYTES } from '../../domain/goods/vocabulary.js';
import { choice, text } from '../../domain/shapes.js';
import { receiveUpload } from '../core/http/upload.js';
import { unpaged } from '../core/paging.js';
import { needRow, rowsOf } from '../crud/records.js';
import { pageShape, recordShape } from '../schemas/common.js';
import { uploadName, uploadPath, writeWhole } from '../services/uploads.js';

const permission = 'shipments.manage';
const document = recordShape('documents');

export default function documentRoutes(api, { db, settings }) {
  const withUrl = (row) => ({ ...row, fileUrl: `${settings.publicUrl}/documents/${row.id}/file` });

  async function receive(request, { id: shipmentId, kind }) {
    const { bytes, filename } = await receiveUpload(request, {
      maxBytes: MAX_DOCUMENT_BYTES,
      tooLarge: DOCUMENT_LIMIT,
    });
    const name = text(255).safeParse(filename).data;
    if (!name) throw invalid('Give the file a name of up to 255 characters', 'file');
    const { companyId } = request.caller;
    await needRow(db, companyId, 'shipments', shipmentId);
    const fields = { shipmentId, kind, name, file: uploadName(bytes) };
    await writeWhole(uploadPath(settings.dataDir, companyId, fields.file), bytes);
    return { fields, fingerprint: fields };
  }

  api.write(
    'POST',
    '/shipments/:id/documents',
    {
      permission,
      summary: `Upload a document as the multipart \`file\`. ${DOCUMENT_LIMIT}`,
      status: 201,
      form: z.object({}),
      query: { kind: choice(DOCUMENT_KINDS).default('other') },
      reply: document,
      prepare: receive,
    },
    (tx, input, { fields }) =>
      tx.run((records, act) =>
        withUrl(records.add('documents', { ...fields, id: act.newId('document'), createdAt: act.now })),
      ),
  );

  api.write('DELETE', '/documents/:id', { permission, summary: 'Remove a document', reply: document }, (tx, { id }) =>
    tx.run((records) => records.remove('documents', id)),
  );

  api.read(
    '/shipments/:id/documents',
    { summary: "A shipment's documents, oldest first", reply: pageShape(document) },
    async ({ companyId }, { id }) => {
      await needRow(db, companyId, 'shipments', id);
      const rows = await rowsOf(db, companyId, 'documents').where('shipmentId', '=', id).orderBy('createdAt').execute();
      return unpaged(rows.map(withUrl));
    },
  );

  api.read(
    '/documents/:id/file',
    { summary: "A document's bytes, always as a download" },
    async ({ companyId, reply }, { id }) => {
      const { file, name } = await needRow(db, companyId, 'documents', id);
      reply
        .type('application/octet-stream')
        .header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(name)}`);
      return fs.readFile(uploadPath(settings.dataDir, companyId, file));
    },
  );
}
