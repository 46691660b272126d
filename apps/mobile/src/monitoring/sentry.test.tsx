import { markedPatient, PATIENT_DATA } from '../../../../test/support/marked-patient.ts';

// Importing Sentry starts an interval that cannot be stopped, and that would keep jest from exiting.
const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
const { flush } = jest.requireActual('@sentry/react-native');
const { startSentry } = jest.requireActual('./sentry');
setIntervalSpy.mockRestore();

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('{}'));
const reporter = startSentry('https://publickey@sentry.test/1');
beforeEach(() => fetchSpy.mockClear());

async function readEnvelopes() {
  await flush();
  return fetchSpy.mock.calls
    .flatMap(([url, init]) => (url.includes('/envelope/') ? init.body : []))
    .join('\n');
}

test('a Hermes error is reported with its type and stack frames, and without its message', async () => {
  const error = new TypeError(markedPatient.name);
  error.stack = `TypeError: ${error.message}\n    at DoseCard (address at index.android.bundle:1:4200)`;
  reporter.report(error);
  const envelopes = await readEnvelopes();
  expect(envelopes).toMatch(
    /"type":"TypeError".*"filename":"app:\/\/\/index.android.bundle","function":"DoseCard"/,
  );
  expect(envelopes).not.toMatch(PATIENT_DATA);
});

test('a sampled trace is reported under its route pattern', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.01);
  reporter.startTrace('GET /api/patients/:patientId/chart')();
  random.mockRestore();
  expect(await readEnvelopes()).toContain('"transaction":"GET /api/patients/:patientId/chart"');
});
