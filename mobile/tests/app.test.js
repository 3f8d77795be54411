import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import App from '../App';
import { signOut } from '../src/services/session';
import { setWidth } from './support/render';

// The whole app on a phone's modules. Only the wire is replaced: it answers sign-in and the first sync, then goes dead.
const mockReplies = {};
jest.mock('axios', () => ({
  create: () => ({
    request: async ({ url }) => (mockReplies[url] ? { data: mockReplies[url], headers: {} } : Promise.reject({})),
  }),
}));
jest.mock('expo-secure-store', () => {
  const held = new Map();
  return {
    getItemAsync: async (key) => held.get(key),
    setItemAsync: async (key, value) => held.set(key, value),
    deleteItemAsync: async (key) => held.delete(key),
  };
});
globalThis.WebSocket = class {
  close() {}
};

const PATIENCE = { timeout: 30_000 };

async function press(role, name) {
  const control = await screen.findByRole(role, { name }, PATIENCE);
  await act(async () => void fireEvent.press(control));
}

async function signInAs(role) {
  const companyId = randomUUID();
  const row = (fields) => ({ id: randomUUID(), companyId, version: 1, inPlay: true, ...fields });
  const user = row({ name: 'Test User', email: 'user@example.com', role, active: true, authSubject: 'account' });
  const rows = {
    companies: [row({ id: companyId, name: 'Cedar Reload', timezone: 'America/Chicago', currency: 'USD' })],
    yards: [row({ name: 'Main yard', serviceDays: [] })],
    users: [user],
  };
  mockReplies['/auth/sign-in'] = { accessToken: 'access', refreshToken: 'refresh', user };
  mockReplies['/sync'] = { from: null, seq: 1, epoch: 'first', rows, removed: {} };

  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('E-mail', {}, PATIENCE), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'hopper-siding-derail');
  await press('button', 'Sign in');
  await screen.findByRole('tab', { name: 'More' }, PATIENCE);
}

const tabs = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

afterEach(async () => {
  await act(signOut);
  await AsyncStorage.clear();
});

test('an Admin adds the first track without signal, and it waits as pending', async () => {
  await signInAs('admin');
  expect(tabs()).toEqual(['Home', 'Tracks', 'Railcars', 'Shipments', 'More']);
  await press('button', /Add your first track/);
  fireEvent.changeText(await screen.findByLabelText('Track name', {}, PATIENCE), 'Lumber spur');
  fireEvent.changeText(screen.getByLabelText('Number of spots'), '5');
  expect(screen.getByLabelText('Number of spots').props.inputMode).toBe('numeric');
  await press('button', 'Add track');

  await press('tab', 'More');
  await press('button', 'Track setup');
  expect(await screen.findByText('Lumber spur', {}, PATIENCE)).toBeTruthy();
  expect(screen.getByText('Pending')).toBeTruthy();
});

test('crew land on My tasks and are offered no setup, on a phone or a tablet', async () => {
  await signInAs('crew');
  expect(tabs()).toEqual(['My tasks', 'Home', 'Tracks', 'Inventory', 'More']);
  expect(screen.getByRole('tab', { name: 'My tasks' })).toBeSelected();
  setWidth(1200);
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Users & roles' })).toBeNull();
});
