import { Problem } from '../../core/contract/problems';
import type { Note, ProjectChanges, VoiceSetting } from '../../core/contract/projects';
import { MAX_LINES } from '../../core/plans/limits';
import type { Tx } from '../database/database';
import { fromJson, toJson } from '../database/json';
import type { Db } from '../database/tables';
import { lockAsMember } from './access';

/** A note on every line of the longest script. */
const MAX_ITEMS_PER_MEMBER = MAX_LINES;

type PersonalItem = { kind: 'voice'; id: string; item: VoiceSetting } | { kind: 'note'; id: string; item: Note };

const itemsOf = (db: Db, projectId: string, userId: string) =>
  db.selectFrom('personalItems').where('projectId', '=', projectId).where('userId', '=', userId);

/** Nobody else sees these, so they are taken on any plan and in a lapsed room too. */
export const savePersonalItem = async (
  tx: Tx,
  projectId: string,
  userId: string,
  { kind, id, item }: PersonalItem,
): Promise<void> => {
  const { cursor } = await lockAsMember(tx, projectId, userId);
  const content = { item: toJson(item), cursor };
  await tx.db
    .insertInto('personalItems')
    .values({ projectId, userId, kind, id, ...content })
    .onConflict((conflict) => conflict.columns(['projectId', 'userId', 'kind', 'id']).doUpdateSet(content))
    .execute();
  const { count } = await itemsOf(tx.db, projectId, userId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count > MAX_ITEMS_PER_MEMBER) {
    throw new Problem('too_large');
  }
  tx.announce({ type: 'project', projectId, userId });
};

export const loadPersonalItems = async (
  db: Db,
  projectId: string,
  userId: string,
  after: number,
): Promise<Pick<ProjectChanges, 'voices' | 'notes'>> => {
  const rows = await itemsOf(db, projectId, userId)
    .select(['kind', 'item'])
    .where('cursor', '>', after)
    .orderBy('cursor')
    .execute();
  const ofKind = (kind: PersonalItem['kind']): unknown[] =>
    rows.filter((row) => row.kind === kind).map(({ item }) => fromJson(item));
  return { voices: ofKind('voice') as VoiceSetting[], notes: ofKind('note') as Note[] };
};
