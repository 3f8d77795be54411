import { z } from 'zod';
import * as actions from '../../domain/actions/switchLists.js';
import { invalid } from '../../domain/errors.js';
import { choice, id, list, optional } from '../../domain/shapes.js';
import { LIST_STATUSES } from '../../domain/switching/lines.js';
import { listWording } from '../../domain/switching/listText.js';
import { sendDownload } from '../core/http/download.js';
import { switchListMail } from '../services/railDocuments/switchListMail.js';
import { switchListPdf } from '../services/railDocuments/switchListPdf.js';
import { planSwitch } from '../services/switchPlanner/planSwitch.js';
import { snapshotOf } from '../services/yardSnapshot.js';

const move = z.object({ railcarId: z.guid(), spotId: z.guid() });

const planning = {
  permission: 'railDesk.manage',
  summary: 'Propose the next visit. Saves nothing. A pin sets a car on a spot or, with no spot, leaves it where it is',
  body: z.object({ yardId: id, pins: list(z.object({ railcarId: id, spotId: optional(id) })).default([]) }),
  reply: z.looseObject({ pulls: z.array(move), places: z.array(move), disturbed: z.array(z.guid()) }),
};

export default function switchListRoutes(api, app) {
  const readRecords = (companyId, rule) => app.ledger.read(companyId, (tx) => tx.run(rule));

  api.route('POST', '/switch-lists/plan', planning, async ({ caller, body }) =>
    planSwitch(await readRecords(caller.companyId, snapshotOf), body, new Date().toISOString()),
  );

  api.records('switchLists', {
    path: '/switch-lists',
    filters: { yardId: optional(id), status: optional(choice(LIST_STATUSES)) },
    orderBy: ['serviceDate', 'id'],
    descending: true,
  });
  api.action(actions.addSwitchList);
  api.action(actions.replaceSwitchList);
  api.action(actions.deleteSwitchList);
  api.action(actions.workSwitchList);

  app.outbox.define('switch list', switchListMail(app.ledger));
  api.action(actions.sendSwitchList, {
    async work(tx, input) {
      const sent = await tx.perform(actions.sendSwitchList, input);
      if (!input.to) return sent;
      if (!app.outbox.enabled) throw invalid('This server has no mail service set up. Share the PDF instead');
      const details = { companyId: tx.companyId, listId: sent.id, mailId: sent.mail.id, to: input.to };
      await app.outbox.queue(tx, { ...details, replyTo: tx.user.email }, 'switch list');
      return sent;
    },
  });

  api.read('/switch-lists/:id/pdf', { summary: 'A switch list as PDF' }, async ({ companyId, reply }, input) => {
    const wording = await readRecords(companyId, (records) =>
      listWording(records, records.need('switchLists', input.id)),
    );
    const content = await switchListPdf(wording);
    return sendDownload(reply, { name: 'switch-list.pdf', type: 'application/pdf', content });
  });
}
