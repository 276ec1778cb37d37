/** Two scenes, three characters, nine speeches. */
export const LIGHTHOUSE = `The Lighthouse

SCENE 1

(A stormy night. Mara climbs the stairs.)

MARA: Is the lamp still burning?

OTTO: It went out an hour ago.

MARA: And you did not think to call me?

OTTO: (yawning) I was saving it for breakfast.

PIP: There is a ship out there!

SCENE 2

MARA: Bring me every candle in the house.

PIP: We have three, and one is shaped like a duck.

OTTO: Nobody touches the duck.

MARA: Then the ship must steer by two.
`;

const SPEAKERS = ['MARA', 'OTTO', 'PIP'];
const SUBJECTS = ['The keeper', 'A gull', 'My brother', 'That ferry', 'The tide', 'Our captain', 'The baker'];
const DEEDS = [
  'has lost the key',
  'is late again',
  'knows the way home',
  'will not listen to reason',
  'came back for the soup',
];

/** A play for MARA, OTTO and PIP of exactly this many characters. */
export const playOfLength = (length: number, speechesPerScene = 40): string => {
  let text = '';
  for (let index = 0; text.length < length - 200; index++) {
    const heading = index % speechesPerScene === 0 ? `SCENE ${index / speechesPerScene + 1}\n\n` : '';
    text += `${heading}${SPEAKERS[index % 3]}: ${SUBJECTS[index % 7]} ${DEEDS[index % 5]}, and that makes ${index + 2} times.\n\n`;
  }
  return `${`${text}MARA: Good night`.padEnd(length - 1, ' to all')}.`;
};
