// Hermes cannot list time zones or currencies, so the usual ones are here; a browser adds the rest.
const USUAL_ZONES = {
  'America/New_York': 'Eastern time',
  'America/Chicago': 'Central time',
  'America/Denver': 'Mountain time',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific time',
  'America/Anchorage': 'Alaska',
  'America/St_Johns': 'Newfoundland',
  'America/Halifax': 'Atlantic time',
  'America/Toronto': 'Eastern time, Canada',
  'America/Winnipeg': 'Central time, Canada',
  'America/Regina': 'Saskatchewan',
  'America/Edmonton': 'Mountain time, Canada',
  'America/Vancouver': 'Pacific time, Canada',
  'America/Mexico_City': 'Central Mexico',
  'America/Monterrey': 'Northern Mexico',
  UTC: 'Coordinated Universal Time',
};

const USUAL_CURRENCIES = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  MXN: 'Mexican peso',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  BRL: 'Brazilian real',
  CHF: 'Swiss franc',
  PLN: 'Polish złoty',
  SEK: 'Swedish krona',
  ZAR: 'South African rand',
  INR: 'Indian rupee',
};

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const choices = (usual, others) =>
  [...new Set([...Object.keys(usual), ...others])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
    detail: usual[value],
  }));

export const zoneOptions = () => choices(USUAL_ZONES, [deviceZone(), ...(Intl.supportedValuesOf?.('timeZone') ?? [])]);
export const currencyOptions = () => choices(USUAL_CURRENCIES, Intl.supportedValuesOf?.('currency') ?? []);
