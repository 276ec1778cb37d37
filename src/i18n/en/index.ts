import { record } from './record';
import { voices } from './voices';
import { rehearsal } from './rehearsal';
import { importing } from './importing';
import { projects } from './projects';
import { sample } from './sample';
import { common } from './common';
import { problems } from './problems';

export const en = {
  record,
  voices,
  rehearsal,
  common,
  problems,
  projects,
  importing,
  sample,
};
