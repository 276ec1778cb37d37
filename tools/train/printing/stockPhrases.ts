// What modern scripts print around their dialogue, and the training plays lack.

export const TECHNICAL_CUES = [
  'SFX: ',
  'SOUND: ',
  'LIGHTS: ',
  'MUSIC: ',
  'LX 12: ',
  'SONG: ',
  'Song: ',
  'FX: ',
  'Setting: ',
];
export const SETTING_FIELDS = ['SCENE', 'Scene', 'SETTING', 'AT RISE', 'TIME', 'Place'];
export const ACT_ENDINGS = [
  'CURTAIN',
  'End of Act',
  'BLACKOUT.',
  'Vorhang.',
  'Занавес',
  'Fin del acto.',
  'END OF SCENE',
  'INTERVAL',
  'Fin du premier acte.',
];
