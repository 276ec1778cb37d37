import { expect, it } from 'vitest';
import { readRoomCode } from './roomCode';

it.each([
  'KX7P2M',
  ' kx7 p2m\n',
  'kx7-p2m',
  'KX7–P2M',
  '\u200eKX7P2M\u200f',
  'ＫＸ７Ｐ２Ｍ',
  'KX٧P۲M',
  'https://stage.example.org/join/KX7P2M?from=chat',
  'Join us at https://stage.example.org/join/kx7p2m.',
])('reads %j', (typed) => {
  expect(readRoomCode(typed)).toEqual({ code: 'KX7P2M' });
});

it.each(['KX0P2M', 'kxop2m', 'KX1P2M', 'kxip2m', 'KXİP2M', 'kxıp2m'])(
  'knows that %s has a letter that no code has',
  (typed) => {
    expect(readRoomCode(typed)).toEqual({ problem: 'ambiguous' });
  },
);

it.each(['', 'KX7P2', 'KX7P2MM', 'KX7P2!', 'https://stage.example.org/'])('finds no code in %j', (typed) => {
  expect(readRoomCode(typed)).toEqual({ problem: 'malformed' });
});
