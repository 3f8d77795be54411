import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { invalid } from '@domain/errors.js';
import { integer, list, name, optional, quantity } from '@domain/shapes.js';
import {
  DateTimeField,
  DecimalField,
  FormScreen,
  FormSheet,
  IntegerField,
  SelectField,
  TextField,
  useShapeForm,
} from '../src/components/kit';
import { setCompanyFormat } from '../src/utils/format';
import { renderScreen } from './support/render';

const shape = z.object({
  name,
  lot: optional(name),
  freeDays: integer(0, 30).optional(),
  lines: list(z.object({ quantity })),
});

function renderForm(onSubmit, Frame = FormScreen, props = {}) {
  renderScreen(function Example() {
    const form = useShapeForm({
      shape,
      onSubmit,
      defaultValues: { name: '', lot: '', freeDays: '', lines: [{ quantity: '' }] },
    });
    return (
      <Frame form={form} title="Example" {...props}>
        <TextField name="name" label="Name" />
        <TextField name="lot" label="Lot" optional />
        <IntegerField name="freeDays" label="Free days" optional />
        <DecimalField name="lines.0.quantity" label="Quantity" />
      </Frame>
    );
  });
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (label) => act(async () => void fireEvent.press(screen.getByRole('button', { name: label })));

test('bad input is told beside its field, and what was typed stays', async () => {
  const onSubmit = jest.fn();
  renderForm(onSubmit);
  await type('Quantity', '1.23456');
  await press('Save');
  expect(screen.getByText('Required')).toBeTruthy();
  expect(screen.getByText('Use at most 4 decimal places')).toBeTruthy();
  expect(screen.getByDisplayValue('1.23456')).toBeTruthy();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a blank field is null, or left out where the shape takes no null', async () => {
  const onSubmit = jest.fn();
  renderForm(onSubmit);
  await type('Name', ' Studs ');
  await type('Quantity', '12.5');
  await press('Save');
  expect(onSubmit.mock.calls[0][0]).toEqual({ name: 'Studs', lot: null, lines: [{ quantity: '12.5' }] });
});

test('a refusal goes to its field, or to the banner when that field is not on screen', async () => {
  const onSubmit = jest.fn();
  renderForm(onSubmit);
  await type('Name', 'Studs');
  await type('Quantity', '6');
  onSubmit.mockRejectedValueOnce(invalid('Only 5 are left', 'lines.0.quantity'));
  await press('Save');
  expect(screen.getByLabelText('Quantity').props['aria-invalid']).toBe(true);
  await type('Quantity', '5');
  expect(screen.queryByText('Only 5 are left')).toBeNull();
  onSubmit.mockRejectedValueOnce(invalid('That customer is deactivated', 'customerId'));
  await press('Save');
  expect(screen.getByText('That customer is deactivated')).toBeTruthy();
});

test('closing a sheet asks before typed text is lost', async () => {
  const onClose = jest.fn();
  renderForm(jest.fn(), FormSheet, { onClose });
  await type('Name', 'Studs');
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalled();
});

test('the picker gives the chosen option’s value', async () => {
  const onChange = jest.fn();
  renderScreen(() => (
    <SelectField label="Area kind" options={['open_lot', 'warehouse']} value="open_lot" onChange={onChange} />
  ));
  if (Platform.OS === 'ios') await press('Area kind: Open lot');
  act(() => screen.UNSAFE_getByProps({ prompt: 'Area kind' }).props.onValueChange('warehouse', 1));
  expect(onChange).toHaveBeenCalledWith('warehouse');
});

test('a time is shown and picked in the company’s zone', async () => {
  setCompanyFormat({ timezone: 'America/Chicago', currency: 'USD' });
  const onChange = jest.fn();
  renderScreen(() => <DateTimeField label="Arrived" value="2026-11-01T04:30:00.000Z" onChange={onChange} />);
  await press('Arrived: Oct 31, 2026, 23:30');
  const wallClock = new Date('2026-11-02T08:00:00Z');
  if (Platform.OS === 'ios') {
    act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, wallClock));
    await press('Done');
  } else {
    for (const mode of ['date', 'time']) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog.mode).toBe(mode);
      act(() => dialog.onValueChange({}, wallClock));
    }
  }
  expect(onChange).toHaveBeenCalledWith('2026-11-02T14:00:00.000Z');
});
