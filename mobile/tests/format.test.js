import { formatAgo, formatDate, formatMoney, formatQuantity, setCompanyFormat } from '../src/utils/format';

test('money and quantities keep every digit', () => {
  setCompanyFormat({ timezone: 'America/Chicago', currency: 'USD' });
  expect(formatMoney('90071992547409.93')).toBe('$90,071,992,547,409.93');
  expect(formatMoney('-1861.1')).toBe('-$1,861.10');
  expect(formatMoney('0.1255')).toBe('$0.1255');
  expect(formatQuantity('1234.5678', 'ton')).toBe('1,234.5678 tons');
  expect(formatQuantity('1', 'bundle')).toBe('1 bundle');
  expect(formatMoney(null)).toBe('—');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a date does not slip in %s', (timezone) => {
  setCompanyFormat({ timezone, currency: 'USD' });
  expect(formatDate('2026-10-01')).toBe('Oct 1, 2026');
});

test('times near now are told in words', () => {
  const now = '2026-01-10T12:00:00Z';
  expect(formatAgo('2026-01-10T11:59:30Z', now)).toBe('just now');
  expect(formatAgo('2026-01-10T11:55:00Z', now)).toBe('5 min ago');
  expect(formatAgo('2026-01-10T15:00:00Z', now)).toBe('in 3 h');
  expect(formatAgo('2026-01-07T12:00:00Z', now)).toBe('3 days ago');
});
