export const COMMODITY_KINDS = {
  lumber: { label: 'Lumber' },
  steel: { label: 'Steel' },
  bulk: { label: 'Bulk' },
  iso_container: { label: 'ISO container' },
  other: { label: 'Other' },
};

export const UNITS = {
  piece: { label: 'piece', plural: 'pieces', whole: true },
  bundle: { label: 'bundle', plural: 'bundles', whole: true },
  ton: { label: 'ton', plural: 'tons', whole: false },
  container: { label: 'container', plural: 'containers', whole: true },
};
