import { linesOf } from '@domain/goods/shipments.js';
import { withCommodities } from '../components/goods/common';
import { usePending, useRecords, useServerQuery } from './data';

/** The server's rows, which include departed cars, with the device's own on top. */
function merged(records, table, shipmentId, fetched = []) {
  const rows = [
    ...fetched.map((row) => records.get(table, row.id) ?? row),
    ...records.everBy(table, 'shipmentId', shipmentId),
  ];
  return [...new Map(rows.map((row) => [row.id, row])).values()].filter((row) => row.shipmentId === shipmentId);
}

/** A shipment with its customer, lines, cars and containers. An open one needs no signal. */
export function useShipment(id) {
  const pending = usePending(id);
  const { data, loading, error, refetch } = useServerQuery(`/shipments/${id}`, { enabled: !pending });
  const shipment = useRecords(
    (records) => {
      const found = records.get('shipments', id) ?? data;
      if (!found) return null;
      const held = linesOf(records, id);
      return {
        ...found,
        customer: records.get('customers', found.customerId),
        lines: withCommodities(records, held.length ? held : (data?.lines ?? [])),
        railcars: merged(records, 'railcars', id, data?.railcars),
        containers: merged(records, 'containers', id, data?.containers).map((container) => ({
          ...container,
          code: records.get('locations', container.locationId)?.code,
        })),
      };
    },
    [id, data],
  );
  return { shipment, pending, loading, error, refetch };
}
