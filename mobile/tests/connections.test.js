import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import CompanyLoginScreen from '../src/screens/CompanyLoginScreen';
import { reportCrash } from '../src/services/crashReports';
import { http } from '../src/services/http';
import { signInWithCompanyLogin } from '../src/services/session';
import { renderScreen } from './support/render';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (name, text, { encoding }) => crypto.createHash(name).update(text).digest(encoding),
  };
});
jest.mock('../src/services/crashReports', () => ({ reportCrash: jest.fn() }));
jest.mock('../src/services/http', () => ({ http: { post: jest.fn() } }));
jest.mock('../src/services/session', () => ({ signInWithCompanyLogin: jest.fn() }));

beforeEach(jest.clearAllMocks);

async function logInAnswering(query) {
  http.post.mockResolvedValue({ authorizationUrl: 'https://login.test/authorize', state: 'phone.ours' });
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `transloadyard://return?${query}` });
  renderScreen(CompanyLoginScreen);
  await act(async () => {});
  fireEvent.changeText(screen.getByLabelText('Company login name'), 'cedar-reload');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));
}

test("a phone opens the provider's page, and signs in once with the code and its own verifier", async () => {
  await logInAnswering('code=granted&state=phone.ours');
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://login.test/authorize', 'transloadyard://return', {});
  expect(signInWithCompanyLogin).toHaveBeenCalledTimes(1);
  const { code, codeVerifier } = signInWithCompanyLogin.mock.calls[0][0];
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(code).toBe('granted');
  expect(http.post).toHaveBeenCalledWith('/auth/sso/start', {
    loginName: 'cedar-reload',
    device: 'phone',
    codeChallenge,
  });
});

test('an answer to another visit signs nobody in', async () => {
  await logInAnswering('code=planted&state=phone.theirs');
  await screen.findByText(/not started here/);
  expect(signInWithCompanyLogin).not.toHaveBeenCalled();
});

test('what the error boundary catches is reported', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('Broken screen');
  function Broken() {
    throw fault;
  }
  renderScreen(() => (
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>
  ));
  await screen.findByText('Something went wrong here');
  expect(reportCrash).toHaveBeenCalledWith(fault);
  logged.mockRestore();
});
