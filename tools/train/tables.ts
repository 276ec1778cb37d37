const terms = (names: string): string[] => names.trim().split(/\s+/);

const crossed = (firsts: string, seconds: string): string[] =>
  terms(firsts).flatMap((first) => terms(seconds).map((second) => `${first} ${second}`));

/** What the models look up besides each trait alone: a neighbour's trait (`@-1`, `@1`), or two traits together. */
export const OPENING_TABLES = [
  ...crossed(
    'separator',
    'cue letterCase emphasis next nameBelief nameCount formAccepted formShare join wordCount lead commonWord',
  ),
  ...crossed(
    'nameBelief',
    'formAccepted formShare placeAccepted nameAccepted extended joint likeness letterCase next scriptSize innerStop keyword',
  ),
  ...crossed('formAccepted', 'formShare placeShare letterCase wordCount commonWord spokenWord cue scriptSize'),
  ...crossed('next', 'labelAbove labelBelow nextJoin onlyNames keywordAbove cue letterCase isCentred'),
  ...crossed('formTurns', 'formRecurs nameCount'),
  ...crossed('formShare', 'cue joint placeShare'),
  ...crossed('longerRival', 'extended nameBelief'),
  ...crossed('shorterRival', 'nameBelief joint innerStop'),
  'join endingAbove',
  'join placeShare',
  'letterCase wordCount',
  'letterCase emphasis',
];

export const ROW_TABLES = [
  ...terms(`
    opening@-1 opening@1 opening@2 opening@-2 join@1 ending@-1 keyword@-1 keyword@1 bracketed@-1 bracketed@1 italic@-1 italic@1
    names@1 names@-1 indentStep@1 width@-1 letterCase@1 formatDirection@1
  `),
  ...crossed(
    'goesOn',
    'prior odds names firstWord formatSpeech formatDirection indent bracketed italic letterCase paragraphLength keyword indentStep',
  ),
  ...crossed('opening', 'nameBelief sameSpeaker names landmarkBefore repeatsBefore distinctRun'),
  ...crossed('bracketedRate', 'bracketed italic meanOdds'),
  ...crossed('italicRate', 'italic meanPrior'),
  ...crossed('paragraphLength', 'names isExclaimed meanOdds meanPrior'),
  ...crossed('formatCount', 'formatSpeech formatHeading'),
  ...crossed('headingsBefore', 'repeatsBefore labelsUntilHeading untilLabel'),
  ...crossed('repeatsAfter', 'sinceLabel landmarkBefore'),
  'gapRate join',
  'aloneRate opening@1',
  'familySize familyHeading',
  'keyword width',
  'keyword repeatsBefore',
  'letterCase width',
];
