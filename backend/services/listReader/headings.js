const CAR = '(rail)?(car|equipment|equip|eqp|eq|unit|wagon|vehicle)s?';
const NUMBER = '(number|num|nbr|no|nr|id)s?';
const WHEN = '(date|datetime|dateandtime|dt|on|at|timestamp)?';
const ARRIVED = '(actual|date)?(arrived|arrival|arr|arrive|received|cp|constructiveplacement|constructivelyplaced)';
const ETA = '(eta|current?eta|desteta|destinationeta|expected|(expected|estimated|est)(arrival|timeofarrival|arr))';
const EVENT = '(last|latest|current)?(event|sighting|sight|reported|report|clm)';

// Matched against the heading's letters and digits alone, first match first.
const HEADINGS = Object.entries({
  carMark: `(${CAR})?(initials?|init|prefix|marks?)|reportingmarks?`,
  carNumber: `${CAR}((initials?|init|marks?)(and)?)?(${NUMBER})?|${NUMBER}|(initials?|marks?)(and)?${NUMBER}|road${NUMBER}`,
  customer: '(customer|cust|client|account|consignee)(name)?',
  commodity: '(commodity|product|contents|lading|material|cargo|goods)(name|description|desc)?',
  loadState: 'load(ed)?((or)?empty)?(state|status|code|indicator)?|le(status|code|ind)?',
  etaTime: `${ETA}time(ofday)?`,
  eta: `${ETA}${WHEN}`,
  arrivalTime: `${ARRIVED}time(ofday)?|time(arrived|in)`,
  arrival: `${ARRIVED}${WHEN}|datein|indate`,
  placed: `(date)?(placed|spotted|placement|actualplacement)${WHEN}`,
  released: `(date)?released?${WHEN}`,
  departed: `(date)?(departed|pulled)${WHEN}`,
  track: `(track|trk)(name|${NUMBER})?`,
  spot: `(spot|position|door)(label|${NUMBER})?`,
  dueOut: 'due(out)?(date|on)?',
  carType: `(${CAR})?(type|kind)`,
  lengthFeet: `(${CAR})?(length|len)(ft|feet)?|feet`,
  unNumber: `(un|unna|hazmat|hazmatun)(${NUMBER})?`,
  sightCode: `${EVENT}(code|cd|type)?`,
  eventTime: `(${EVENT})?time(ofday)?`,
  eventDate: `(${EVENT})?(date|datetime|dateandtime|dt|timestamp)`,
  eventYear: `(${EVENT})?(year|yr|yyyy|yy)`,
  eventMonth: `(${EVENT})?(month|mo|mon)`,
  eventDay: `(${EVENT})?(day|dd|da)`,
  eventHour: `(${EVENT})?(hour|hr|hh)`,
  eventMinute: `(${EVENT})?(minute|min|mi)`,
}).map(([field, pattern]) => [field, new RegExp(`^(?:${pattern})$`)]);

const squeeze = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

function match(text) {
  const squeezed = squeeze(text);
  return HEADINGS.find(([, pattern]) => pattern.test(squeezed))?.[0];
}

/** The field that a heading usually means, or null. A remark in brackets, as in "Arrived (local)", is passed over. */
export function fieldForHeading(heading) {
  if (heading.length > 60) return null;
  return match(heading) ?? match(heading.replace(/\(.*\)/, '')) ?? null;
}
