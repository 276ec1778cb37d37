const terms = (names: string): string[] => names.trim().split(/\s+/);

const crossed = (firsts: string, seconds: string): string[] =>
  terms(firsts).flatMap((first) => terms(seconds).map((second) => `${first} ${second}`));

/** What the models look up besides each trait alone: a neighbour's trait (`@-1`, `@1`), or two traits together. */
export const OPENING_TABLES = [
  ...crossed(
    'separator',
    'cue letterCase emphasis next nameBelief nameCount formAccepted formShare join wordCount lead commonWord length spokenWord',
  ),
  ...crossed(
    'nameBelief',
    'formAccepted formShare placeShare nameAccepted extended joint likeness letterCase next innerStop keyword',
  ),
  ...crossed('formAccepted', 'formShare letterCase wordCount commonWord spokenWord stageWord scriptSize'),
  ...crossed(
    'next',
    'labelAbove labelBelow nextJoin onlyNames isUnderHeading cue letterCase isCentred stageWord extended separatorShare',
  ),
  ...crossed('sequelShare', 'separatorShare nameBelief sequelAccepted'),
  'onlyNames isUnderHeading',
  ...crossed('isCueInside', 'cue nameBelief'),
  'letterCase separatorShare',
  'nameBelief spokenWord',
  'nameBelief mentions',
  'nameBelief stageWord',
  ...crossed('formTurns', 'formRecurs nameCount'),
  ...crossed('formShare', 'cue joint scriptSize stageWord nameAccepted'),
  ...crossed('separatorShare', 'cue placeShare'),
  ...crossed('longerRival', 'extended nameBelief'),
  ...crossed('shorterRival', 'nameBelief joint innerStop'),
  ...crossed('join', 'endingAbove placeShare'),
  ...crossed('letterCase', 'wordCount emphasis'),
];

export const ROW_TABLES = [
  ...terms(`
    opening@-1 opening@1 opening@2 opening@-2 join@1 ending@-1 keyword@-1 keyword@1 bracketed@-1 bracketed@1 italic@-1
    italic@1 names@1 indentStep@1 letterCase@1
  `),
  ...crossed(
    'goesOn',
    'prior odds names firstWord formatSpeech contextSpeech indent bracketed italic letterCase paragraphLength keyword indentStep',
  ),
  ...crossed('opening', 'sameSpeaker names landmarkBefore repeatsBefore'),
  ...crossed('bracketedRate', 'bracketed highestPrior meanOdds'),
  ...crossed('italicRate', 'italic meanPrior'),
  ...crossed('paragraphLength', 'names isExclaimed meanOdds meanPrior highestPrior paragraphEnding'),
  ...crossed('formatCount', 'formatSpeech formatHeading'),
  ...crossed('headingsBefore', 'repeatsBefore labelsUntilHeading untilLabel'),
  ...crossed('headingCount', 'keyword familyHeading'),
  ...crossed('repeatsBefore', 'keyword formShare distinctRun'),
  'repeatsAfter sinceLabel',
  'progress landmarkBefore',
  'highestPrior lowestPrior',
  'knownShare prior',
  ...crossed('paragraphEnding', 'opening@1 ending@-1 highestPrior'),
  'firstWord ending@-1',
  'onlyNames sinceHeading',
  'gapRate join',
  'aloneRate opening@1',
  'familySize familyHeading',
  'keyword width',
  'letterCase width',
];

/** A first reading only has to be roughly right, and is quicker with fewer tables. */
export const FIRST_OPENING_TABLES = OPENING_TABLES.filter((table) =>
  /^(?:separator|next|formTurns|letterCase) /.test(table),
);
export const FIRST_ROW_TABLES = ROW_TABLES.filter((table) =>
  /^goesOn |^opening@|^bracketedRate |^headingCount /.test(table),
);
