import { randomUUID } from 'node:crypto';
import { exportAudit, getSafetyReport, searchAudit } from '@bedside/contract/audit';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openApp, reply, unreachable } from '../../../../../test/screens/app';
import { NOW } from '../../../../../test/support/samples.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createRow = (title: string) => ({
  id: randomUUID(),
  at: NOW,
  receivedAt: NOW,
  title,
  outcome: 'ok',
  actorName: 'Ben Castillo',
  unitName: null,
  mrn: null,
  patientName: null,
  details: [],
});

const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

async function openMenuItem(label: string) {
  await openApp({ role: 'charge' });
  await pressText('More');
  await pressText(label);
}

test('an older page is appended to the first', async () => {
  const [newer, older] = [createRow('View chart'), createRow('Sign in')];
  reply(searchAudit, ({ cursor }) =>
    cursor ? { rows: [older], nextCursor: null } : { rows: [newer], nextCursor: newer },
  );
  await openMenuItem('Audit trail');
  await pressText('Show older');
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  expect(screen.getByText('View chart')).toBeOnTheScreen();
});

test('a search that failed offline can be retried', async () => {
  reply(searchAudit, unreachable);
  await openMenuItem('Audit trail');
  await screen.findByText('Retry');
  reply(searchAudit, () => ({ rows: [], nextCursor: null }));
  await pressText('Retry');
  expect(await screen.findByText('No entries match')).toBeOnTheScreen();
});

test('the exported file exists only while the share sheet is open', async () => {
  const shared = {};
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    Object.assign(shared, { uri, content: await new File(uri).text() });
  });
  reply(searchAudit, () => ({ rows: [], nextCursor: null }));
  reply(exportAudit, () => ({ csv: '"Time"' }));
  await openMenuItem('Audit trail');
  await pressText('Export CSV');
  await waitFor(() => expect(shared.content).toBe('"Time"'));
  await waitFor(() => expect(new File(shared.uri).exists).toBe(false));
});

test('a scan rate just under the standard is not rounded up to it', async () => {
  const empty = { count: 0, total: 0 };
  const week = {
    firstDay: '2027-02-08',
    bandScans: empty,
    drugScans: { count: 9499, total: 10_000 },
    onTimeDoses: empty,
    roundsKept: empty,
    acknowledgedAlerts: empty,
    medianAcknowledgeSeconds: null,
    nearMissCount: 0,
    overrideCount: 0,
  };
  reply(getSafetyReport, () => ({ weeks: [week], nearMisses: [], overrides: [] }));
  await openMenuItem('Safety report');
  expect(await screen.findByText('94.9%')).toBeOnTheScreen();
  expect(screen.getByText('1 week below the 95% standard')).toBeOnTheScreen();
});
