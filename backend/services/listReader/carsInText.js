import { parseCarNumber } from '../../../domain/carNumber.js';

const words = (text) => new Set(text.trim().split(/\s+/));

const REGIONS = words(`AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM
  NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB NL NS NT NU ON PE PQ QC SK YT`);

// Words that come before a number in ordinary mail. No railroad uses them as its mark.
const ORDINARY_WORDS = words(`JAN FEB MAR APR MAY JUN JUNE JUL JULY AUG SEP SEPT OCT NOV DEC MON TUE TUES WED THU THUR
  FRI SAT SUN CALL TEL FAX CELL EXT PH TEXT DIAL BOX STE HWY APT ZIP PO BOL REF INV NO NUM NBR LOT JOB ACCT WB UN NA
  STCC SEAL PAGE WEEK WK DAY DATE TIME YEAR ETA TRK SPOT DOOR BAY LINE ROW ITEM RULE CAR CARS LOAD TON TONS LB LBS NET
  TARE RATE TAX USD CAD MAX MIN SIX QTY AT BY TO OF IS IT BE AS IF WE US AND THE FOR ARE WAS HAS HAD HAVE FROM WITH
  TILL THAN OVER ONLY ALL PLUS JUST NEED GOT WERE THAT THIS EACH PER OUR YOUR AM PM`);

const RAILROADS = words(`AOK ATSF ATW BCOL BN BNSF CN CNA CNIS CNW CP CPAA CPKC CR CRLE CSXT DME DWC FEC FXE GTW IAIS IC
  KCS MP MRL NOKL NS NW NYC SLGG SOO SOU SP SSW TFM UP WC WSOR`);

const MARK_AND_NUMBER = /(?<![\p{L}\d&'’@/_])([a-z][a-z&]{1,5})[ \t.-]{0,6}(\d{1,12})(?!\d)/giu;
const PART_OF_ANOTHER_NUMBER = /^(?:[:/.-]\d|,\d{3}\b|[a-z]{1,2}\b|%)/i;
const PHONE_ENDING = /^ \d{3}[ .-]\d{4}\b|^ \d{4}\s*(?:$|[.,]| [a-z]{2})/;
const LOAD_AND_SIGHT_CODES = /\d\s+[LE]\s*[A-Z](?:\s|$)/;
const PLACE_AND_DATE = /\b([A-Z]{2})\s*(?:\d{2}|\d{4})\b/g;

export const isContainerNumber = (text) => /^[a-z]{3}u[\s.-]*\d[\d\s-]*$/i.test(text.trim());

/** How likely the mark of a well-formed number is a real one: 0 for an ordinary word or a state, up to 2. */
export function markStrength(carNumber) {
  const [mark, digits] = carNumber.split(' ');
  if (ORDINARY_WORDS.has(mark) || (REGIONS.has(mark) && digits.length <= 2)) return 0;
  return (mark.length > 2 && mark.endsWith('X')) || RAILROADS.has(mark) ? 2 : 1;
}

/** `{ carNumber }`, or `{ label, outcome, message }` when the text cannot become a car. */
export function readCarNumber(text) {
  const label = text.trim().toUpperCase().slice(0, 40);
  if (isContainerNumber(text)) {
    return { label: parseCarNumber(text) ?? label, outcome: 'skipped', message: 'A container, not a railcar.' };
  }
  const carNumber = parseCarNumber(text);
  if (carNumber) return { carNumber };
  const message = label
    ? `"${label}" is not a car number: that is 2 to 4 letters and up to 6 digits.`
    : 'This row has no car number.';
  return { label, outcome: 'error', message };
}

function judge(line, found) {
  const [text, letters, digits] = found;
  const mark = letters.toUpperCase().replaceAll('&', '');
  const rest = line.slice(found.index + text.length, found.index + text.length + 20);
  if (mark.length < 2 || mark.length > 4 || ORDINARY_WORDS.has(mark)) return null;
  const startsLine = found.index < 8 && !/\p{L}/u.test(line.slice(0, found.index));
  const known = markStrength(`${mark} ${digits}`) === 2;
  if (!(known && digits.length >= 4) && PART_OF_ANOTHER_NUMBER.test(rest) && !isContainerNumber(text)) return null;
  if (REGIONS.has(mark)) {
    // Later in a line these are dates and ZIP codes, but for Norfolk Southern's long numbers.
    return digits.length >= 5 && (startsLine || known) ? readCarNumber(text) : null;
  }
  const alone = startsLine && !/[\p{L}\d]/u.test(rest);
  if (alone || (known && (digits.length >= 3 || mark.length === 4))) return readCarNumber(text);
  if (digits.length < 3 || (digits.length === 3 && PHONE_ENDING.test(rest))) return null;
  if (digits.length > 6) return isContainerNumber(text) || startsLine ? readCarNumber(text) : null;
  if (startsLine || digits.length >= 5) return readCarNumber(text);
  const message = 'This may not be a car number. If it is one, put it on a line of its own.';
  return { label: text.toUpperCase(), outcome: 'skipped', message };
}

function isTraceRow(line) {
  const hasPlaceAndDate = [...line.matchAll(PLACE_AND_DATE)].some(
    ([, place]) => REGIONS.has(place) && place !== 'ON' && place !== 'IN',
  );
  return hasPlaceAndDate || LOAD_AND_SIGHT_CODES.test(line.toUpperCase()) || /\b(ON|IN)\s*\d{2}\s?\d{2}/.test(line);
}

/** The cars that a line of free text names. A railroad's trace row names one: what follows is places and trains. */
export function carsInLine(line, { most = Infinity } = {}) {
  const cars = [];
  for (const found of line.matchAll(MARK_AND_NUMBER)) {
    const car = judge(line, found);
    if (!car) continue;
    if (cars.length === 0 && isTraceRow(line.slice(found.index + found[0].length))) {
      return [{ ...car, notes: ['The columns run together, so only the car number was read, and no time.'] }];
    }
    if (cars.push(car) >= most) break;
  }
  return cars;
}
