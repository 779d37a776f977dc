import fc from 'fast-check';
import {expect, test} from 'vitest';

import type {Affirmation} from '../profile';
import {createAffirmation, moveAffirmation} from './affirmationList';

function createRows(rowCount: number) {
  const rows: Affirmation[] = [];
  for (let index = 0; index < rowCount; index++) {
    rows.push(
      createAffirmation(rows, {id: `row-${index}`, text: 'I am here.'}),
    );
  }
  return rows;
}

test('new affirmations are flagged until the widget holds five', () => {
  expect(createRows(6).map(row => row.showInWidget)).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('a new affirmation goes last after earlier rows were deleted', () => {
  const rows = createRows(4).slice(2);

  expect(createAffirmation(rows, {id: 'new', text: 'I am here.'}).order).toBe(
    4,
  );
});

test('a move changes the position of one row and numbers the list from 0', () => {
  const rows = createRows(8);
  fc.assert(
    fc.property(fc.nat(7), fc.nat(7), (sourceIndex, targetIndex) => {
      const movedId = rows[sourceIndex].id;
      const getOtherIds = (list: Affirmation[]) =>
        list.map(({id}) => id).filter(id => id !== movedId);

      const result = moveAffirmation(rows, sourceIndex, targetIndex);

      expect(result[targetIndex].id).toBe(movedId);
      expect(getOtherIds(result)).toEqual(getOtherIds(rows));
      expect(result.map(({order}) => order)).toEqual([...rows.keys()]);
    }),
    {seed: 1},
  );
});
