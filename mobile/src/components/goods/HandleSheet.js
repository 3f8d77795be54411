import { useWatch } from 'react-hook-form';
import { releaseCar } from '@domain/actions/railcars.js';
import { receiveGoods, shipGoods, transloadGoods } from '@domain/actions/stock.js';
import { suggestLocation } from '@domain/goods/locations.js';
import { leftOn, linesOf } from '@domain/goods/shipments.js';
import { stockFor } from '@domain/goods/stock.js';
import { DIRECTIONS } from '@domain/goods/vocabulary.js';
import { carCan } from '@domain/rail/vocabulary.js';
import { perform, useRecords } from '../../hooks/data';
import { formatDate, formatQuantity } from '../../utils/format';
import {
  CheckboxField,
  confirm,
  DecimalField,
  FormSheet,
  SearchPickerField,
  SelectField,
  TextField,
  toast,
  useShapeForm,
} from '../kit';
import { announce, itemView, LocationField, progressOf, unitsOf } from './common';

const stockOptions = (records, shipment, line) =>
  stockFor(records, shipment, line)
    .map((item) => itemView(records, item))
    .map((item) => ({
      value: item.id,
      label: `${item.code} · ${formatQuantity(item.quantity, item.commodity.unit)}`,
      detail: [item.lot && `Lot ${item.lot}`, `Received ${formatDate(item.receivedAt)}`].filter(Boolean).join(' · '),
    }));

/** The customer's open outbound lines that these goods could go straight onto. */
const outboundOptions = (records, { customerId, yardId }, { commodityId }) =>
  records
    .by('shipments', 'customerId', customerId)
    .filter((other) => other.direction === 'outbound' && other.yardId === yardId)
    .flatMap((other) =>
      linesOf(records, other.id)
        .filter((line) => line.commodityId === commodityId && leftOn(line).gt(0))
        .map((line) => ({ value: line.id, label: `Straight onto ${other.reference}` })),
    );

async function performAskingOver(action, input) {
  try {
    return await perform(action, input);
  } catch (refusal) {
    const question = {
      title: 'More than expected',
      message: `${refusal.message}.`,
      confirmLabel: 'Record the overage',
    };
    if (!refusal.details?.over || !(await confirm(question))) throw refusal;
    return perform(action, { ...input, allowOver: true });
  }
}

export const release = (car) =>
  perform(releaseCar, { id: car.id }).then(() => toast.success(`Released ${car.carNumber}`), toast.error);

/** Receives or ships on one line, which has its `commodity`. `railcarId` is the car that the user stands at. */
export function HandleSheet({ shipment, line, railcarId, onClose }) {
  const inbound = shipment.direction === 'inbound';
  const { verb, done } = DIRECTIONS[shipment.direction];
  const { commodity } = line;
  const { cars, options, locationId } = useRecords(
    (records) => ({
      cars: records.by('railcars', 'shipmentId', shipment.id).filter((car) => car.arrivedAt),
      options: (inbound ? outboundOptions : stockOptions)(records, shipment, line),
      locationId: suggestLocation(records, shipment, commodity.id)?.id,
    }),
    [shipment.id, line.id],
  );
  const workable = cars.filter((car) => car.loadState !== (inbound ? 'empty' : 'loaded'));
  const form = useShapeForm({
    defaultValues: {
      shipmentLineId: line.id,
      quantity: leftOn(line).toFixed(),
      railcarId: railcarId ?? (workable.length === 1 ? workable[0].id : null),
      locationId,
      lot: '',
    },
    async onSubmit(input) {
      const action = inbound ? (input.outboundLineId ? transloadGoods : receiveGoods) : shipGoods;
      const result = await performAskingOver(action, input);
      const car = cars.find(({ id }) => id === input.railcarId);
      const canGo = car && carCan(car, 'release') && (input.carDone || result.shipment.status === 'completed');
      onClose();
      announce(`${done} on ${shipment.reference}`, result, {
        action: canGo ? { label: 'Release', onPress: () => release(car) } : undefined,
      });
    },
  });
  const [inPounds, carId, outboundLineId] = useWatch({
    control: form.control,
    name: ['inPounds', 'railcarId', 'outboundLineId'],
  });

  return (
    <FormSheet
      visible
      form={form}
      title={`${verb} ${commodity.name}`}
      subtitle={`${shipment.reference} · ${progressOf(line, commodity)} so far`}
      submitLabel={verb}
      onClose={onClose}
    >
      <DecimalField name="quantity" label="Quantity" suffix={inPounds ? 'lb' : unitsOf(commodity)} selectTextOnFocus />
      {commodity.unit === 'ton' ? <CheckboxField name="inPounds" label="The quantity is in pounds" /> : null}
      {inbound && options.length ? (
        <SelectField name="outboundLineId" label="Goes" placeholder="Into storage" options={options} optional />
      ) : null}
      {inbound && !outboundLineId ? (
        <LocationField name="locationId" label="Location" yardId={shipment.yardId} />
      ) : null}
      {inbound ? (
        <TextField name="lot" label="Lot" autoCapitalize="characters" optional />
      ) : (
        <SearchPickerField name="itemId" label="Take from" placeholder="Oldest first" options={options} clearable />
      )}
      {cars.length ? (
        <SelectField
          name="railcarId"
          label="Car"
          placeholder="No car"
          options={cars.map((car) => ({ value: car.id, label: car.carNumber }))}
          optional
        />
      ) : null}
      {carId && cars.length > 1 ? (
        <CheckboxField name="carDone" label={inbound ? 'This car is now empty' : 'This car is now full'} />
      ) : null}
    </FormSheet>
  );
}
