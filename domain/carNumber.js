export const CAR_NUMBER_HINT = 'Use 2 to 4 letters and then 1 to 6 digits, like ABCX 123456';

/** Text without the separators that people and railroads put into car numbers. */
export const compactCarText = (text) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.&\u2010-\u2015-]/g, '');

/** The stored form, such as "CN 20035", or null when the text is no car number. */
export function parseCarNumber(text) {
  const match = /^([A-Z]{2,4})0*([1-9]\d{0,5})$/.exec(compactCarText(text));
  return match && `${match[1]} ${match[2]}`;
}

/** What a search asks for: the start of the mark and digits of the number. Null when no car could match. */
export function parseCarSearch(text) {
  const match = /^([A-Z]{0,4})(\d{0,10})$/.exec(compactCarText(text));
  return match && { mark: match[1], digits: match[2] };
}

/** Digits alone match the end of a number, padded or not; after a mark they match its start too. */
export function matchesCarSearch(carNumber, search) {
  if (!search) return false;
  const [mark, number] = carNumber.split(' ');
  if (!mark.startsWith(search.mark)) return false;
  if (number.padStart(10, '0').endsWith(search.digits)) return true;
  return search.mark !== '' && number.startsWith(search.digits);
}
