import type { Account } from '../../core/contract/accounts';
import { Problem } from '../../core/contract/problems';
import { allowanceAt, isOnTrial, isPremium } from '../../core/plans/subscription';
import type { Tx } from '../database/database';
import { fromJson, type Json, toJson } from '../database/json';
import type { Db, UserRow } from '../database/tables';
import { isoTime } from '../http/isoTime';
import type { Services } from '../services';

/** Phone keyboards capitalise unasked, and a Turkish one makes İ of i. */
export const usernameKey = (username: string): Json<string> =>
  toJson(username.trim().normalize('NFKC').replaceAll('İ', 'i').toUpperCase().toLowerCase());

export const findUserByName = (db: Db, username: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('usernameKey', '=', usernameKey(username)).executeTakeFirst();

const accountIsGone = (): Problem => new Problem('unauthorized');

export const loadUser = (db: Db, userId: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(accountIsGone);

/** Until the transaction ends, no other changes this user. */
export const lockUser = ({ db }: Tx, userId: string): Promise<UserRow> =>
  db
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(accountIsGone);

export const updateUser = (db: Db, userId: string, changes: Partial<UserRow>): Promise<UserRow> =>
  db.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirstOrThrow(accountIsGone);

export const describeAccount = (user: UserRow, { database, settings }: Services): Account => {
  const now = database.now();
  const { used, limit, period } = allowanceAt(user, now);
  return {
    user: {
      id: user.id,
      username: fromJson(user.username),
      displayName: fromJson(user.displayName),
      uiLanguage: user.uiLanguage,
      plan: isPremium(user, now) ? 'premium' : 'free',
      trialEndsAt: user.trialEndsAt === null ? null : isoTime(user.trialEndsAt),
      isOnTrial: isOnTrial(user, now),
      createdAt: isoTime(user.createdAt),
    },
    quota: { used, limit, resetsAt: period && isoTime(period.end) },
    isSelfService: settings.isSelfService,
  };
};
