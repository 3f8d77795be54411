import { listText, listWording } from '../../../domain/switching/listText.js';
import { switchListPdf } from './switchListPdf.js';

/** The outbox's handlers for a switch list. The list's `mail` field tells every device how it went. */
export const switchListMail = (ledger) => ({
  async compose({ companyId, listId, to, replyTo }) {
    const { wording, text } = await ledger.read(companyId, (tx) =>
      tx.run((records) => {
        const list = records.need('switchLists', listId);
        return { wording: listWording(records, list), text: listText(records, list) };
      }),
    );
    const attachments = [{ filename: 'switch-list.pdf', content: await switchListPdf(wording) }];
    return { to, replyTo, subject: `${wording.title}: ${wording.place}`, text, attachments };
  },

  settle: ({ companyId, listId, mailId }, { error }) =>
    ledger.write({ companyId, name: 'switch list mailed' }, (tx) =>
      tx.run((records) => {
        const { mail } = records.need('switchLists', listId);
        if (mail.id !== mailId) return;
        records.patch('switchLists', listId, { mail: { ...mail, state: error ? 'failed' : 'sent', error } });
      }),
    ),
});
