import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MemoryDisk, noCipher } from '../../../../test/stand-ins/memory-disk.ts';
import { aFact, NOW } from '../../../../test/support/samples.ts';
import { Queue } from './queue';
import { toChartRecord, withQueued } from './queue-entry';
import { ServerProblem, Unreachable } from './transport';
import { Vault } from './vault';

const author = {
  userId: 'amara',
  userName: 'Amara Okafor',
  serverUrl: 'https://facility.test',
  uploadGrant: 'grant',
};
const look = () => ({ fact: aFact('chart-view', {}) });
const states = (queue) =>
  queue.state.getState().entries.map((entry) => toChartRecord(entry).delivery.syncState);

/** `fault` says how a request for a fact fails, if it does. */
function aPhone(fault = () => null) {
  const phone = { disk: new MemoryDisk(), received: [], fault };
  const send = async ({ body, token }) => {
    const { fact } = JSON.parse(body);
    const error = phone.fault(fact, token);
    if (error) throw error;
    phone.received.push(fact.id);
    return { receivedAt: NOW };
  };
  const start = async () => {
    const queue = await Queue.restore(new Vault(phone.disk, noCipher), { send });
    onTestFinished(() => queue.stop());
    return queue;
  };
  return Object.assign(phone, { start });
}

test('of three entries the server refuses the second: two are sent, and one failed with its reason and Retry', async () => {
  const three = [look(), look(), look()];
  const phone = aPhone(
    ({ id }) =>
      id === three[1].fact.id && new ServerProblem(422, { code: 'refused', message: 'Not permitted' }),
  );
  const queue = await phone.start();
  await queue.add(three, author);
  await queue.flush();
  expect(states(queue)).toEqual(['sent', 'failed', 'sent']);
  expect(queue.state.getState().entries[1].failure.message).toBe('Not permitted');
  expect(withQueued([], queue.state.getState().entries)).toHaveLength(2);

  phone.fault = () => null;
  await queue.retry(three[1].fact.id);
  expect(states(queue)).toEqual(['sent', 'sent', 'sent']);
});

test("a new sign-in sends its own user's entries whose grant was invalid, and nobody else's", async () => {
  const invalidGrant = new ServerProblem(401, { code: 'signed-out', message: 'Your sign-in has ended.' });
  const queue = await aPhone((_, token) => token !== 'new-grant' && invalidGrant).start();
  await queue.add([look()], author);
  await queue.add([look()], { ...author, userId: 'ben' });
  await queue.flush();
  await queue.replaceInvalidGrants({ ...author, uploadGrant: 'new-grant' });
  expect(states(queue)).toEqual(['sent', 'failed']);
});

test('an entry whose grant is invalid stays in the chart, since no rule has refused it', async () => {
  const invalidGrant = new ServerProblem(401, { code: 'signed-out', message: 'Your sign-in has ended.' });
  const queue = await aPhone(() => invalidGrant).start();
  await queue.add([look()], author);
  await queue.flush();
  expect(withQueued([], queue.state.getState().entries)).toMatchObject([
    { delivery: { syncState: 'failed' } },
  ]);
});

test('a fact that fails the server holds back only what depends on it', async () => {
  const [bad, dependent, unrelated] = [look(), look(), look()];
  const queue = await aPhone(({ id }) => id === bad.fact.id && new ServerProblem(500, {})).start();
  await queue.add([bad, { ...dependent, dependsOn: [bad.fact.id] }, unrelated], author);
  await queue.flush();
  expect(states(queue)).toEqual(['pending', 'pending', 'sent']);
});

test('with storage full, nothing is queued or sent', async () => {
  const phone = aPhone();
  const queue = await phone.start();
  phone.disk.isFull = true;
  await expect(queue.add([look(), look()], author)).rejects.toThrow('full');
  await queue.flush();
  expect([states(queue), phone.received]).toEqual([[], []]);
});

test('only what the server has received is ever forgotten', async () => {
  const [sent, waiting] = [look(), look()];
  const phone = aPhone(({ id }) => id === waiting.fact.id && new Unreachable());
  const queue = await phone.start();
  await queue.add([sent, waiting], author);
  await queue.flush();
  await queue.forgetReceivedBefore('2399-01-01T00:00:00.000Z');
  expect((await phone.start()).state.getState().entries).toMatchObject([waiting]);
});

test('through any outages and restarts, every fact arrives, in the order charted', () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('chart', 'chart', 'lose-wifi', 'find-wifi', 'restart'), {
        maxLength: 30,
        size: 'max',
      }),
      async (steps) => {
        const phone = aPhone();
        let queue = await phone.start();
        const charted = [];
        for (const step of [...steps, 'find-wifi']) {
          if (step === 'chart') await queue.add([(charted[charted.length] = look())], author);
          else if (step === 'restart') {
            queue.stop();
            queue = await phone.start();
          } else phone.fault = () => step === 'lose-wifi' && new Unreachable();
        }
        await queue.flush();
        expect([...new Set(phone.received)]).toEqual(charted.map(({ fact }) => fact.id));
      },
    ),
  ));

test('a correction is not sent before the record that it corrects', async () => {
  const original = aFact('vitals', { heartRate: 27 });
  const correction = { of: original.id, reason: 'Typo', enteredInError: false };
  const queue = await aPhone(({ id }) => id === original.id && new ServerProblem(500, {})).start();
  await queue.add([{ fact: original }, { fact: aFact('vitals', { heartRate: 72 }, { correction }) }], author);
  await queue.flush();
  expect(states(queue)).toEqual(['pending', 'pending']);
});

test("one server's upload grant is never sent to another server", async () => {
  const invalidGrant = new ServerProblem(401, { code: 'signed-out', message: 'Your sign-in has ended.' });
  const queue = await aPhone((_, token) => token !== 'other-grant' && invalidGrant).start();
  await queue.add([look()], author);
  await queue.flush();
  await queue.replaceInvalidGrants({
    ...author,
    serverUrl: 'https://other.test',
    uploadGrant: 'other-grant',
  });
  expect(states(queue)).toEqual(['failed']);
});

test('after an outage the queue retries by itself within 30 seconds', async () => {
  vi.useFakeTimers();
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const phone = aPhone(() => new Unreachable());
  const queue = await phone.start();
  await queue.add([look()], author);
  await vi.advanceTimersByTimeAsync(600_000);
  phone.fault = () => null;
  await vi.advanceTimersByTimeAsync(30_000);
  expect(states(queue)).toEqual(['sent']);
});
