// Letters count from A=10, skipping the multiples of 11.
const VALUES = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

/** What is wrong with an ISO 6346 container number, or null. */
export function containerNumberProblem(number) {
  if (!/^[A-Z]{4}\d{7}$/.test(number)) return 'Use 4 letters and 7 digits, like CSQU3054383';
  const total = [...number.slice(0, 10)].reduce((sum, sign, index) => sum + VALUES.indexOf(sign) * 2 ** index, 0);
  return (total % 11) % 10 === Number(number[10]) ? null : 'The check digit does not match. Check the number';
}
