import { UNITS } from '@domain/commodities.js';
import { locationsOf } from '@domain/goods/locations.js';
import { useRecords } from '../../hooks/data';
import { formatNumber, formatQuantity } from '../../utils/format';
import { SearchPickerField, toast } from '../kit';

export const unitsOf = (commodity) => UNITS[commodity.unit].plural;

/** Like "12 of 20 bundles". */
export const progressOf = (line, commodity) =>
  `${formatNumber(line.handledQty)} of ${formatQuantity(line.quantity, commodity.unit)}`;

/** How far the shipment of a part-loaded car has come, when it has just one line. */
export function carProgress(records, car) {
  const lines = car.loadState === 'part' ? records.by('shipmentLines', 'shipmentId', car.shipmentId) : [];
  return lines.length === 1 ? progressOf(lines[0], records.get('commodities', lines[0].commodityId)) : null;
}

export const itemView = (records, item) => ({
  ...item,
  customer: records.get('customers', item.customerId),
  commodity: records.get('commodities', item.commodityId),
  code: records.get('locations', item.locationId)?.code ?? 'Direct transload',
});

export const withCommodities = (records, lines) =>
  lines.map((line) => ({ ...line, commodity: records.get('commodities', line.commodityId) }));

/** The active customers or commodities, for a picker. */
export const useNamedOptions = (table) =>
  useRecords(
    (records) =>
      records
        .all(table)
        .filter((row) => row.active)
        .map((row) => ({ value: row.id, label: row.name, detail: row.unit && `In ${unitsOf(row)}` }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [table],
  );

export function announce(message, { warnings }, options) {
  if (warnings.length)
    toast.warning(message, { ...options, detail: warnings.map((warning) => warning.message).join('\n') });
  else toast.success(message, options);
}

export function LocationField({ yardId, ...props }) {
  const options = useRecords(
    (records) =>
      locationsOf(records, yardId)
        .filter((location) => !location.retired)
        .map(({ id, code, areaId }) => ({ value: id, label: code, detail: records.get('areas', areaId).name })),
    [yardId],
  );
  const hint = options.length ? undefined : 'This yard has no locations yet. An Admin adds them under Locations.';
  return <SearchPickerField options={options} placeholder="Choose a location" hint={hint} {...props} />;
}
