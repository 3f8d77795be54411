export const AREA_KINDS = {
  open_lot: { label: 'Open lot' },
  warehouse: { label: 'Warehouse' },
  container_depot: { label: 'Container depot' },
};

export const DIRECTIONS = {
  inbound: { label: 'Inbound', verb: 'Receive', done: 'Received' },
  outbound: { label: 'Outbound', verb: 'Ship', done: 'Shipped' },
};

export const MODES = { rail: { label: 'Rail' }, truck: { label: 'Truck' }, container: { label: 'Container' } };

export const SHIPMENT_STATUSES = {
  planned: { label: 'Planned', tone: 'sky' },
  arrived: { label: 'Arrived', tone: 'amber' },
  in_progress: { label: 'In progress', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

export const CONTAINER_STATUSES = {
  in_yard: { label: 'In yard', tone: 'sky' },
  loaded: { label: 'Loaded', tone: 'green' },
  empty: { label: 'Empty', tone: 'amber' },
  out: { label: 'Out', tone: 'grey' },
};

export const MOVEMENT_KINDS = {
  receive: { label: 'Received', tone: 'green' },
  move: { label: 'Moved', tone: 'blue' },
  ship: { label: 'Shipped', tone: 'amber' },
  adjust: { label: 'Adjusted', tone: 'red' },
};

export const DOCUMENT_KINDS = {
  bol: { label: 'Bill of lading' },
  packing_list: { label: 'Packing list' },
  other: { label: 'Other' },
};

export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
export const DOCUMENT_LIMIT = 'A document may be up to 20 MB';
