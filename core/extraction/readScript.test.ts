import { expect, test } from 'vitest';
import { MAX_LINES } from '../plans/limits';
import { createWalk, type Walk } from './chunks';
import { readScript } from './readScript';

test('a script with far too many lines is refused before the model has read it all', async () => {
  const walk = createWalk();
  let profiledRows = 0;
  const countingWalk: Walk = (passages, visit) => {
    profiledRows = Math.max(profiledRows, passages[0] && 'candidates' in passages[0] ? passages.length : 0);
    return walk(passages, visit);
  };
  const text = 'ANN: Yes?\n(A pause.)\nBOB: No.\n'.repeat(MAX_LINES * 0.6);
  await expect(readScript({ text }, countingWalk)).rejects.toMatchObject({ code: 'too_many_lines' });
  expect(profiledRows).toBeLessThan(MAX_LINES / 10);
});
