import { findSyncedRecord } from '../../store/engine/selectors';
import type { ProjectRecord, Store } from '../../store/engine/state';
import { openProject, transact, type ProjectDraft } from '../../store/engine/transaction';
import type { Client } from '../client';

/** One account on one server. Sync works through it, so a late reply can never land in another account. */
export interface Link {
  store: Store;
  client: Client;
  scope: string;
  userId: string;
}

export const recordOf = ({ store, scope }: Link, id: string): ProjectRecord | undefined =>
  findSyncedRecord(store.state.getState(), scope, id);

/** A transaction on a project, unless it has left the device meanwhile. */
export const changeIfPresent = <Result>(
  { store, scope }: Link,
  id: string,
  action: (project: ProjectDraft) => Result,
): Promise<Result | undefined> =>
  transact(store, async (draft) => {
    const record = findSyncedRecord(draft, scope, id);
    return record && action(await openProject(draft, record));
  });
