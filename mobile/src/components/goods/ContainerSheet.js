import { addContainer, updateContainer } from '@domain/actions/containers.js';
import { CONTAINER_STATUSES } from '@domain/goods/vocabulary.js';
import { perform } from '../../hooks/data';
import { ChipsField, FormSheet, TextField, useShapeForm } from '../kit';
import { LocationField } from './common';

export function ContainerSheet({ shipment, container, onClose }) {
  const action = container ? updateContainer : addContainer;
  const form = useShapeForm({
    shape: action.shape,
    defaultValues: container ?? { shipmentId: shipment.id, isoNumber: '', sizeType: '', status: 'in_yard' },
    onSubmit: (input) => perform(action, { ...input, id: container?.id }).then(onClose),
  });
  return (
    <FormSheet
      visible
      form={form}
      title={container?.isoNumber ?? 'New container'}
      submitLabel="Save container"
      onClose={onClose}
    >
      <TextField name="isoNumber" label="Container number" placeholder="CSQU3054383" autoCapitalize="characters" />
      <TextField name="sizeType" label="Size and type" placeholder="22G1" autoCapitalize="characters" />
      <ChipsField name="status" label="Status" options={CONTAINER_STATUSES} />
      <LocationField name="locationId" label="Location" yardId={shipment.yardId} optional clearable />
    </FormSheet>
  );
}
