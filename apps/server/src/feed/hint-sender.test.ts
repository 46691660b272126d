import { formatRecordHint } from '@bedside/contract/feed';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HintSender, RECORD_HINT_INTERVAL_MS } from './hint-sender.ts';

const [first, second, third] = ['a', 'b', 'c'].map((recordId) =>
  formatRecordHint({ event: 'stored', patientId: 'p', recordId }),
);

let messages, sender;
beforeEach(() => {
  vi.useFakeTimers();
  messages = [];
  sender = new HintSender((hints) => messages.push(hints));
});
afterEach(() => vi.useRealTimers());

test('a record hint on a quiet socket is sent at once', () => {
  sender.send([first]);
  vi.advanceTimersByTime(RECORD_HINT_INTERVAL_MS);
  sender.send([second]);
  expect(messages).toEqual([[first], [second]]);
});

test('record hints within one interval share the message at its end', () => {
  for (const hint of [first, second, third]) sender.send([hint]);
  vi.advanceTimersByTime(RECORD_HINT_INTERVAL_MS);
  expect(messages).toEqual([[first], [second, third]]);
});

test('an alert hint never waits', () => {
  for (const hint of [first, second, 'alerts']) sender.send([hint]);
  expect(messages).toEqual([[first], [second, 'alerts']]);
});
