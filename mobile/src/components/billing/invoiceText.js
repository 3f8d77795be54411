import { CHARGE_KINDS } from '@domain/billing/vocabulary';

export const kindsText = ({ kinds }) =>
  kinds.length === Object.keys(CHARGE_KINDS).length
    ? 'All charges'
    : kinds.map((kind) => CHARGE_KINDS[kind].label).join(', ');

// Inactive customers are offered too: their last period still has to be billed.
export const customerOptions = (customers) =>
  [...customers]
    .sort((a, b) => b.active - a.active || a.name.localeCompare(b.name))
    .map(({ id, name, active }) => ({ value: id, label: name, detail: active ? undefined : 'Inactive' }));
