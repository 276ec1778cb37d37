import type { ImportState } from '../store/types';

/** Where an unfinished import goes on. */
export const IMPORT_ROUTES = {
  cast: 'CharacterEntry',
  extracting: 'Extracting',
  review: 'Review',
} as const satisfies Record<ImportState['stage'], string>;
