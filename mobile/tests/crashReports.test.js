const mockFirebase = { getCrashlytics: jest.fn(() => 'instance'), setUserId: jest.fn(), recordError: jest.fn() };
const mockLoadFirebase = jest.fn(() => mockFirebase);
jest.mock('@react-native-firebase/crashlytics', () => mockLoadFirebase());

function startApp({ crashReports }) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }));
  return require('../src/services/crashReports');
}

test('without Firebase files the package is never loaded', () => {
  const { reportCrash, setCrashReportUser } = startApp({ crashReports: false });
  setCrashReportUser('3f1c');
  reportCrash(new Error('Broken'));
  expect(mockLoadFirebase).not.toHaveBeenCalled();
});

test('with them, the handlers are installed at start and a report names only the uuid', () => {
  const { reportCrash, setCrashReportUser } = startApp({ crashReports: true });
  expect(mockFirebase.getCrashlytics).toHaveBeenCalledTimes(1);

  setCrashReportUser('3f1c');
  setCrashReportUser(undefined);
  expect(mockFirebase.setUserId.mock.calls).toEqual([
    ['instance', '3f1c'],
    ['instance', ''],
  ]);

  reportCrash('Thrown text');
  expect(mockFirebase.recordError).toHaveBeenCalledWith('instance', new Error('Thrown text'));
});
