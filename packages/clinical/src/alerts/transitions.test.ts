import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aConcern, anAlert } from '../../../../test/support/alerts.ts';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import {
  afterAction,
  afterConcern,
  afterCorrection,
  afterDeadline,
  afterTransfer,
  byUrgency,
  flagConcerns,
  helpConcern,
  opening,
  roundingConcern,
  soundsFor,
} from './index.ts';

const after = (alert, transition) => ({ ...alert, ...transition?.changes });

test.each([
  ['open', 'acknowledge', 'acknowledged'],
  ['open', 'escalate', 'escalated'],
  ['open', 'resolve', 'forbidden'],
  ['acknowledged', 'acknowledge', 'forbidden'],
  ['acknowledged', 'escalate', 'escalated'],
  ['acknowledged', 'resolve', 'resolved'],
  ['escalated', 'acknowledge', 'acknowledged'],
  ['escalated', 'escalate', 'forbidden'],
  ['escalated', 'resolve', 'resolved'],
  ['resolved', 'acknowledge', 'forbidden'],
  ['resolved', 'escalate', 'forbidden'],
  ['resolved', 'resolve', 'forbidden'],
] as const)('%s, then %s: %s', (state, action, result) => {
  expect(afterAction(anAlert({ state }), action, 'user', NOW)?.changes.state ?? 'forbidden').toBe(result);
});

test('only a critical alert opens with a deadline, five minutes on', () => {
  expect(opening(aConcern({ priority: 'critical' }), NOW).changes.deadline).toBe(addMinutes(NOW, 5));
  expect(opening(aConcern({ priority: 'high' }), NOW).changes.deadline).toBeNull();
});

test('a flag is a high alert, and a medium one for a dose that was only charted afterwards', () => {
  const flags = ['double-dose', 'unscanned'].map((code) => ({ code, message: code }));
  const concerns = flagConcerns({ ...aRecord('dose', {}), flags });
  expect(concerns.map(({ priority }) => priority)).toEqual(['high', 'medium']);
});

describe('another reading of the same cause', () => {
  const acknowledged = anAlert({ state: 'acknowledged', ackBy: 'user' });

  test.each([
    ['of a higher priority', { priority: 'critical', severity: 0 }],
    ['further out of range', { severity: 6 }],
  ] as const)('reopens and notifies when it is %s', (_, worse) => {
    const transition = afterConcern(acknowledged, aConcern(worse), 'unit', NOW);
    expect(transition).toMatchObject({ notifies: true, changes: { ...worse, state: 'open', ackBy: null } });
  });

  test.each([{ severity: 5 }, { severity: 4 }, { priority: 'medium', severity: 9 }] as const)(
    'is only noted when it is no worse: %o',
    (reading) => {
      const transition = afterConcern(acknowledged, aConcern(reading), 'unit', NOW);
      expect(transition).toEqual({ action: 'repeated', changes: {}, note: 'SpO2 85%' });
    },
  );

  test('never lowers the priority of an alert that nobody has answered', () => {
    const open = anAlert({ priority: 'critical' });
    expect(afterConcern(open, aConcern({ isNews: true }), 'unit', NOW).changes).toEqual({});
  });

  test('still reaches the charge nurse who acknowledged its escalation', () => {
    const alert = anAlert({ state: 'acknowledged', reach: 'charge' });
    expect(afterConcern(alert, aConcern({ severity: 9 }), 'unit', NOW).changes.reach).toBe('charge');
  });

  test('never takes an escalated alert back from the charge nurse', () => {
    const escalated = anAlert({ state: 'escalated', reach: 'charge', deadline: addMinutes(NOW, 1) });
    expect(
      after(escalated, afterConcern(escalated, aConcern({ priority: 'critical' }), 'unit', NOW)),
    ).toMatchObject({
      state: 'escalated',
      priority: 'critical',
      reach: 'charge',
      deadline: escalated.deadline,
    });
  });
});

test('whatever happens, an open critical alert has a deadline, and nothing but an answer puts it off', async () => {
  const concerns = fc
    .record({
      priority: fc.constantFrom('medium', 'high', 'critical'),
      severity: fc.nat(3),
      isNews: fc.boolean(),
    })
    .map(aConcern);
  const steps = fc.oneof(
    fc
      .constantFrom('acknowledge', 'escalate')
      .map((action) => (alert, now) => afterAction(alert, action, 'user', now)),
    concerns.map((concern) => (alert, now) => afterConcern(alert, concern, 'unit', now)),
    concerns.map((concern) => (alert, now) => afterCorrection(alert, concern, now)),
    fc.constant((alert, now) => afterTransfer(alert, 'other', now)),
    fc.constant((alert, now) => alert.deadline && afterDeadline(alert, now)),
  );
  const isOpenCritical = ({ state, priority }) => state === 'open' && priority === 'critical';
  await fc.assert(
    fc.property(concerns, fc.array(steps), (first, later) => {
      let alert = after(anAlert(first), opening(first, NOW));
      for (const [minute, step] of later.entries()) {
        const now = addMinutes(NOW, minute + 1);
        const next = after(alert, step(alert, now));
        if (isOpenCritical(next))
          expect(next.deadline).toBe(isOpenCritical(alert) ? alert.deadline : addMinutes(now, 5));
        else if (next.state !== 'escalated') expect(next.deadline).toBeNull();
        expect(next.ackBy !== null).toBe(next.state === 'acknowledged');
        alert = next;
      }
    }),
  );
});

test('the list goes by priority, then unanswered first, then oldest first', () => {
  const ordered = [
    anAlert({ priority: 'critical', state: 'acknowledged' }),
    anAlert({ createdAt: addMinutes(NOW, -9) }),
    anAlert({ state: 'escalated' }),
    anAlert({ state: 'acknowledged', createdAt: addMinutes(NOW, -30) }),
    anAlert({ priority: 'medium' }),
    anAlert({ priority: 'low' }),
  ];
  expect([...ordered].reverse().sort(byUrgency)).toEqual(ordered);
});

test.each([
  ["another nurse's patient", 'nurse', {}, false],
  ['their own patient', 'nurse', { patientId: 'mine' }, true],
  ['an alert sent to them', 'nurse', { notifiedUserIds: ['me'] }, true],
  ['an acknowledged alert', 'nurse', { patientId: 'mine', state: 'acknowledged' }, false],
  ['a late round', 'nurse', { patientId: 'mine', type: 'rounding' }, false],
  ["another nurse's escalation", 'nurse', { state: 'escalated', reach: 'charge' }, false],
  ['an escalation', 'charge', { state: 'escalated', reach: 'charge' }, true],
  ['a call for help', 'nurse', { reach: 'unit' }, true],
  ['their own call for help', 'nurse', { reach: 'unit', calledBy: 'me' }, false],
])('sound for %s, on the phone of a %s', (_, role, alert, sounds) => {
  expect(soundsFor(anAlert(alert), { id: 'me', role }, ['mine'])).toBe(sounds);
});

test('a call for help is critical', () => {
  expect(helpConcern(aRecord('help-call', { note: null })).priority).toBe('critical');
});

test('a second call for help notifies while the first is acknowledged', () => {
  const call = helpConcern(aRecord('help-call', { note: null }));
  const alert = anAlert({ ...call, state: 'acknowledged', ackBy: 'user' });
  expect(afterConcern(alert, call, alert.unitId, NOW)).toMatchObject({
    changes: { state: 'open' },
    notifies: true,
  });
});

test('an overdue round is a medium alert', () => {
  expect(roundingConcern(NOW).priority).toBe('medium');
});

test('an escalation sets a second deadline, 5 minutes later', () => {
  expect(afterDeadline(anAlert({ state: 'open' }), NOW).changes.deadline).toBe(addMinutes(NOW, 5));
});

test('an escalated alert that passes its deadline notifies the whole unit', () => {
  expect(afterDeadline(anAlert({ state: 'escalated', reach: 'charge' }), NOW)).toMatchObject({
    changes: { reach: 'unit' },
    notifies: true,
  });
});
