import { changes } from './changes';
import { editor } from './editor';
import { together } from './together';
import { account, signIn, upgrade } from './account';
import { recordings } from './recordings';
import { join, roles, room } from './room';
import { record } from './record';
import { voices } from './voices';
import { rehearsal } from './rehearsal';
import { importing } from './importing';
import { projects } from './projects';
import { sample } from './sample';
import { common } from './common';
import { exporting } from './exporting';
import { problems } from './problems';

export const en = {
  account,
  signIn,
  upgrade,
  room,
  join,
  roles,
  recordings,
  together,
  record,
  voices,
  rehearsal,
  changes,
  editor,
  common,
  exporting,
  problems,
  projects,
  importing,
  sample,
};
