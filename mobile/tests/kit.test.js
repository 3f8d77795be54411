import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { Button, DataList, ListCard, Sheet, Text, askReason, toast } from '../src/components/kit';
import { renderScreen, setWidth } from './support/render';

const press = (name, role = 'button') => act(async () => void fireEvent.press(screen.getByRole(role, { name })));

describe('Button', () => {
  test('ignores a second press while its work runs, and reports a failure', async () => {
    let fail;
    const work = jest.fn(() => new Promise((_, reject) => (fail = reject)));
    renderScreen(() => <Button title="Release" onPress={work} />);
    await press('Release');
    await press('Release');
    expect(work).toHaveBeenCalledTimes(1);
    await act(async () => fail(new Error('Not allowed')));
    expect(screen.getByText('Not allowed')).toBeTruthy();
  });
});

describe('DataList', () => {
  const items = ['R-10', 'R-2', 'R-1'].map((code) => ({ id: code, code }));
  const list = {
    columns: [{ key: 'code', title: 'Code', sortable: true }],
    renderCard: (item) => <ListCard title={item.code} />,
    empty: { title: 'No locations' },
  };
  const codes = () => screen.getAllByText(/^R-/).map((text) => text.props.children);

  test('is cards on a phone and a sortable table at a desk', async () => {
    renderScreen(() => <DataList {...list} items={items} />);
    expect(screen.queryByLabelText('Sort by Code')).toBeNull();
    setWidth(1200);
    await press('Sort by Code');
    expect(codes()).toEqual(['R-1', 'R-2', 'R-10']);
    await press('Sort by Code');
    expect(codes()).toEqual(['R-10', 'R-2', 'R-1']);
  });

  test('never shows a failed load as empty', async () => {
    const retry = jest.fn();
    renderScreen(() => <DataList {...list} items={[]} error={new Error('No signal')} onRetry={retry} />);
    expect(screen.queryByText('No locations')).toBeNull();
    await press('Try again');
    expect(retry).toHaveBeenCalled();
  });
});

describe('overlays', () => {
  test('a toast and its Undo outlive the sheet that raised them', async () => {
    const undo = jest.fn();
    renderScreen(function Placing() {
      const [open, setOpen] = useState(true);
      function place() {
        toast.success('Placed', { action: { label: 'Undo', onPress: undo } });
        setOpen(false);
      }
      return (
        <Sheet visible={open} title="Spot 2" onClose={() => setOpen(false)}>
          <Button title="Place" onPress={place} />
        </Sheet>
      );
    });
    await press('Place');
    expect(screen.queryByText('Spot 2')).toBeNull();
    await press('Undo');
    expect(undo).toHaveBeenCalledTimes(1);
  });

  test('askReason takes no blank reason', async () => {
    renderScreen(() => null);
    let answer;
    act(() => void (answer = askReason({ title: 'Take the flag down?' })));
    await press('Confirm');
    expect(screen.getByText('Give a reason')).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText('Reason'), ' Left for the day ');
    await press('Confirm');
    expect(await answer).toBe('Left for the day');
  });
});

test('a screen that throws offers to try again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  renderScreen(() => (
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>
  ));
  broken = false;
  await press('Try again');
  expect(screen.getByText('Working')).toBeTruthy();
  logged.mockRestore();
});
