export const CHARGE_KINDS = {
  handling: { label: 'Handling' },
  storage: { label: 'Storage' },
  demurrage: { label: 'Demurrage' },
};

export const STORAGE_BASES = {
  prorated: { label: 'Prorated by the day' },
  monthly: { label: 'Per started month' },
};

export const INVOICE_STATUSES = {
  draft: { label: 'Draft', tone: 'grey' },
  final: { label: 'Final', tone: 'blue' },
  sent: { label: 'Sent', tone: 'sky' },
  synced: { label: 'Synced', tone: 'green' },
  sync_failed: { label: 'Sync failed', tone: 'red' },
};

/** Being sent and being synced are separate facts; the status shows the one that matters more. */
export function invoiceStatus({ finalizedAt, sentAt, accountingId, syncError }) {
  if (!finalizedAt) return 'draft';
  if (accountingId) return 'synced';
  if (syncError) return 'sync_failed';
  return sentAt ? 'sent' : 'final';
}

/** How an invoice is named to people and to the accounting package. */
export const invoiceName = ({ number }) => (number ? `INV-${String(number).padStart(5, '0')}` : 'Draft invoice');
