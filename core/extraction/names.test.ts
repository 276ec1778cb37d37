import { expect, test } from 'vitest';

import { nameKey } from './names';

test.each([
  ['Mrs. Pringle', 'MRS  PRINGLE:'],
  ['Éloïse', 'ELOISE'],
  ['E\u0301loi\u0308se', 'Éloïse'],
  ['Işıl', 'IŞIL'],
  ['İsmail', 'ismail'],
  ['Strauß', 'STRAUSS'],
  ['Οδυσσεύς', 'ΟΔΥΣΣΕΥΣ'],
  ['لَيْلَى', 'ليلى'],
  ['ليـــلى', 'ليلى'],
  ['太　郎', '太郎'],
])('%s and %s are one name', (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test.each([
  ['Narrator 1', 'Narrator 2'],
  ['राम', 'रमा'],
  ['ハル', 'バル'],
  ['?', '!'],
])('%s and %s are two', (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});
