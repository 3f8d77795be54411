import fs from 'node:fs/promises';
import { daysBetween, startOfDate } from '../../domain/calendar.js';
import { invalid } from '../../domain/errors.js';
import { date } from '../../domain/shapes.js';
import { sendDownload } from '../core/http/download.js';
import { carEvents, carPhotos, spotEventsSince, visitsSince } from '../crud/railReports.js';
import { photoPath } from '../services/photoFiles.js';
import { carRecordPdf, PHOTOS_SHOWN } from '../services/railDocuments/carRecordPdf.js';
import { yardFigures } from '../services/yardFigures.js';
import { snapshotOf } from '../services/yardSnapshot.js';

const MOST_DAYS = 731;

async function figures(tx, { id: yardId, from, to }) {
  await tx.run((records) => records.need('yards', yardId));
  if (to < from) throw invalid('The period ends before it starts', 'to');
  if (daysBetween(from, to) > MOST_DAYS) throw invalid('Choose two years at most', 'from');
  const since = startOfDate(from, tx.records.company.timezone);
  const history = {
    visits: await visitsSince(tx, yardId, since),
    spotEvents: await spotEventsSince(tx, yardId, since),
  };
  return tx.run((records) => yardFigures(records, { yardId, from, to }, history, tx.now));
}

export default function railReportRoutes(api, app) {
  api.view(
    '/yards/:id/figures',
    { summary: 'Occupancy, cars in and out, dwell and demurrage of a period', query: { from: date, to: date } },
    figures,
  );

  api.read(
    '/railcars/:id/record',
    { summary: 'A one-page PDF record of a visit, for a dispute' },
    async ({ db, companyId, reply }, input) => {
      const { records, car } = await app.ledger.read(companyId, (tx) =>
        tx.run((live) => ({ car: live.need('railcars', input.id), records: snapshotOf(live) })),
      );
      const taken = await carPhotos(db, companyId, car.id);
      const load = async ({ file, takenAt }) => ({
        takenAt,
        jpeg: await fs.readFile(photoPath(app.settings.dataDir, companyId, file, { thumbnail: true })),
      });
      const photos = await Promise.all(taken.slice(-PHOTOS_SHOWN).map(load));
      const visit = { car, events: await carEvents(db, companyId, car.id), photos, photoCount: taken.length };
      const content = await carRecordPdf(records, visit, new Date().toISOString());
      return sendDownload(reply, { name: `${car.carNumber} record.pdf`, type: 'application/pdf', content });
    },
  );
}
