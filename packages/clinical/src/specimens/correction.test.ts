import { expect, test } from 'vitest';
import { aFact, aRecord } from '../../../../test/support/samples.ts';
import { aLabOrder, collectionOf } from '../../../../test/support/specimens.ts';
import { containerNames, judgeCollection, judgeCollectionCorrection } from './index.ts';

const order = aLabOrder();
const wrongTube = aFact('collection', { ...collectionOf(order), container: containerNames.pink });
const previous = aRecord('collection', wrongTube.body, {
  flags: judgeCollection(wrongTube, order, []).flags,
});

test('a correction that keeps the wrong container has its flag once', () => {
  expect(judgeCollectionCorrection(wrongTube, order, previous).flags).toMatchObject([
    { code: 'other-container' },
  ]);
});

test('a correction to the ordered container loses the flag', () => {
  expect(judgeCollectionCorrection(aFact('collection', collectionOf(order)), order, previous).flags).toEqual(
    [],
  );
});
