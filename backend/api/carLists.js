import { createHash } from 'node:crypto';
import { z } from 'zod';
import { invalid, RuleError } from '../../domain/errors.js';
import { DATE_ORDERS, IMPORT_OUTCOMES, LIST_FIELDS, LIST_LIMITS } from '../../domain/lists/columns.js';
import { carFilter } from '../../domain/rail/carFilter.js';
import { CAR_STATES } from '../../domain/rail/vocabulary.js';
import { choice, id, optional, text } from '../../domain/shapes.js';
import { sendDownload } from '../core/http/download.js';
import { listCars } from '../crud/railcars.js';
import { needRow } from '../crud/records.js';
import { queryFlag } from '../schemas/common.js';
import { CSV_CONTENT_TYPE } from '../services/csv.js';
import { applyRows } from '../services/listImport/applyRows.js';
import { decideRows } from '../services/listImport/decideRows.js';
import { readListAside } from '../services/listReader/index.js';
import { carCsv, importTemplate } from '../services/railDocuments/carCsv.js';

const MAPPING_PAIR = new RegExp(`^(${Object.keys(LIST_FIELDS).join('|')}):\\d{1,3}$`);

const mapping = text(1000)
  .transform((value) => value.split(','))
  .refine((pairs) => pairs.every((pair) => MAPPING_PAIR.test(pair)), 'Write it like carNumber:0,arrival:3')
  .transform((pairs) => Object.fromEntries(pairs.map((pair) => [pair.split(':')[0], Number(pair.split(':')[1])])));

const importQuery = {
  yardId: id,
  dryRun: queryFlag,
  dateOrder: optional(choice(DATE_ORDERS)),
  sheet: optional(z.string().max(200)),
  mapping: optional(mapping),
};

const importReply = z.looseObject({
  rows: z.array(z.looseObject({ carNumber: z.string(), outcome: choice(IMPORT_OUTCOMES), message: z.string() })),
});

const exportQuery = {
  yardId: id,
  state: optional(choice(CAR_STATES)),
  customerId: optional(id),
  commodityId: optional(id),
  q: optional(text(40)),
};

/** Pasted text may come as a plain field, because a phone's forms send only files that are on disk. */
async function uploadedBytes(request) {
  const most = LIST_LIMITS.megabytes * 2 ** 20;
  const tooLarge = new RuleError('too_large', `A list can be ${LIST_LIMITS.megabytes} MB at most.`);
  try {
    for await (const part of request.parts({ limits: { fileSize: most, fieldSize: most, files: 1, fields: 5 } })) {
      if (part.file) return await part.toBuffer();
      if (part.valueTruncated) throw tooLarge;
      if (part.fieldname === 'text') return Buffer.from(part.value);
    }
  } catch (error) {
    if (error === tooLarge || error.statusCode === 413) throw tooLarge;
  }
  throw invalid('Send the list as the multipart field "file"', 'file');
}

async function importList(tx, { yardId, dryRun }, { list: { rows, ...reading } }) {
  if (reading.dateQuestion && !dryRun) {
    throw invalid(`${reading.dateQuestion.text} can be read two ways. Choose the order of dates`, 'dateOrder');
  }
  await tx.preload('railcars', 'carNumber', rows.map((row) => row.carNumber).filter(Boolean));
  const decided = await tx.run((records, act) => {
    const results = decideRows(records, records.need('yards', yardId).id, rows, act.now);
    if (!dryRun) applyRows(records, yardId, results, act);
    return results;
  });
  const countOf = (outcome) => [outcome, decided.filter((row) => row.outcome === outcome).length];
  return {
    ...reading,
    counts: Object.fromEntries(Object.keys(IMPORT_OUTCOMES).map(countOf)),
    rows: decided.map(({ change: _change, ...row }) => row),
  };
}

async function exportCars(tx, { yardId, state, ...filters }) {
  await tx.run((records) => records.need('yards', yardId));
  if (state !== 'departed') {
    const cars = tx.records.by('railcars', 'yardId', yardId).filter(carFilter({ state, ...filters }));
    cars.sort((a, b) => a.carNumber.localeCompare(b.carNumber, 'en', { numeric: true }));
    return tx.run((records) => carCsv(records, cars, tx.now));
  }
  const query = { ...filters, yardId, status: state, sort: 'departedAt', limit: LIST_LIMITS.rows };
  const { items, nextCursor } = await listCars(tx, query);
  if (nextCursor) throw invalid(`An export holds ${LIST_LIMITS.rows} cars at most. Choose a customer or a commodity`);
  return tx.run((records) => carCsv(records, items, tx.now));
}

export default function carListRoutes(api, app) {
  api.write(
    'POST',
    '/railcars/import',
    {
      permission: 'railDesk.manage',
      summary: 'Import a CSV, XLSX or text list of cars from the multipart field `file`; `dryRun` only previews',
      query: importQuery,
      form: z.object({}),
      reply: importReply,
      async prepare(request, { dateOrder, sheet, mapping: chosen }) {
        const bytes = await uploadedBytes(request);
        const { companyId } = request.caller;
        const { timezone } = await needRow(app.db, companyId, 'companies', companyId);
        const options = { dateOrder: dateOrder ?? undefined, sheet, mapping: chosen, timezone, now: Date.now() };
        const fingerprint = createHash('sha256').update(bytes).digest('hex');
        return { list: await readListAside({ bytes, ...options }), fingerprint };
      },
    },
    importList,
  );

  api.read('/railcars/import-template', { summary: 'The headings of a car list, as CSV' }, ({ reply }) =>
    sendDownload(reply, { name: 'car-list-template.csv', type: CSV_CONTENT_TYPE, content: importTemplate() }),
  );

  api.read(
    '/railcars/export',
    { summary: 'The current cars, or those in one state, as CSV', query: exportQuery },
    async ({ companyId, reply }, input) => {
      const content = await app.ledger.read(companyId, (tx) => exportCars(tx, input));
      return sendDownload(reply, { name: 'railcars.csv', type: CSV_CONTENT_TYPE, content });
    },
  );
}
