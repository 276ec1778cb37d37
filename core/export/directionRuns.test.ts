import { expect, test } from 'vitest';
import { directionRuns } from './directionRuns';

test('Latin words in an Arabic row stay together, and the signs around them go with the row', () => {
  expect(directionRuns('اسمه (Blue Star)، أليس كذلك؟', true)).toEqual([
    { text: 'اسمه (', isRightToLeft: true },
    { text: 'Blue Star', isRightToLeft: false },
    { text: ')، أليس كذلك؟', isRightToLeft: true },
  ]);
});

test('Hebrew words in an English row stay together', () => {
  expect(directionRuns('She said בוקר טוב.', false)).toEqual([
    { text: 'She said ', isRightToLeft: false },
    { text: 'בוקר טוב', isRightToLeft: true },
    { text: '.', isRightToLeft: false },
  ]);
});
