import { adjustGoods, moveGoods } from '@domain/actions/stock.js';
import { perform } from '../../hooks/data';
import { formatQuantity } from '../../utils/format';
import { DecimalField, FormSheet, TextField, useShapeForm } from '../kit';
import { announce, LocationField, unitsOf } from './common';

function ItemSheet({ item, action, verb, done, quantityLabel, onClose, children }) {
  const form = useShapeForm({
    shape: action.shape,
    defaultValues: { itemId: item.id, quantity: item.quantity, toLocationId: null, reason: '' },
    async onSubmit(input) {
      announce(done, await perform(action, input));
      onClose();
    },
  });
  const subtitle = `${formatQuantity(item.quantity, item.commodity.unit)} at ${item.code}`;
  return (
    <FormSheet
      visible
      form={form}
      title={`${verb} ${item.commodity.name}`}
      subtitle={subtitle}
      submitLabel={verb}
      onClose={onClose}
    >
      <DecimalField name="quantity" label={quantityLabel} suffix={unitsOf(item.commodity)} selectTextOnFocus />
      {children}
    </FormSheet>
  );
}

export const MoveSheet = (props) => (
  <ItemSheet action={moveGoods} verb="Move" done="Goods moved" quantityLabel="Quantity" {...props}>
    <LocationField name="toLocationId" label="To location" yardId={props.item.yardId} />
  </ItemSheet>
);

export const AdjustSheet = (props) => (
  <ItemSheet action={adjustGoods} verb="Adjust" done="Quantity adjusted" quantityLabel="Quantity counted" {...props}>
    <TextField name="reason" label="Reason" placeholder="Count, damage" />
  </ItemSheet>
);
