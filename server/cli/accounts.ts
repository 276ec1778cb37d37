import { randomBytes } from 'node:crypto';
import { withoutPremium, withPremium } from '../../core/plans/subscription';
import { createPasswords } from '../accounts/passwords';
import { forgiveWrongPasswords } from '../accounts/throttle';
import { findUserByName, updateUser } from '../accounts/users';
import type { Tx } from '../database/database';
import type { UserRow } from '../database/tables';
import { changePlan } from '../plans/changePlan';
import { withExistingDatabase } from './existingDatabase';
import { onlyArgument } from './usageError';

const PASSWORD_BYTES = 8;

const changeAccount = (username: string, change: (tx: Tx, user: UserRow) => Promise<unknown>): Promise<void> =>
  withExistingDatabase(({ write }) =>
    write(async (tx) => {
      const user = await findUserByName(tx.db, username);
      if (!user) {
        throw new Error(`There is no account named "${username}".`);
      }
      await change(tx, user);
      // The sockets are another process's; its upkeep finds this and tells them.
      await updateUser(tx.db, user.id, { announceAt: tx.now });
    }),
  );

export const runResetPassword = async (args: string[]): Promise<number> => {
  const username = onlyArgument(args, 'username');
  const password = randomBytes(PASSWORD_BYTES).toString('hex');
  const passwordHash = await createPasswords().hash(password);
  await changeAccount(username, async ({ db }, user) => {
    await updateUser(db, user.id, { passwordHash });
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await forgiveWrongPasswords(db, user.usernameKey);
  });
  console.log(`${username} is signed out everywhere. The new password is ${password}`);
  return 0;
};

export const runGrantPremium = async (args: string[]): Promise<number> => {
  const username = onlyArgument(args, 'username');
  await changeAccount(username, (tx, user) => changePlan(tx, user.id, withPremium));
  console.log(`${username} has Premium.`);
  return 0;
};

export const runRevokePremium = async (args: string[]): Promise<number> => {
  const username = onlyArgument(args, 'username');
  await changeAccount(username, (tx, user) => changePlan(tx, user.id, withoutPremium));
  console.log(`${username} is on the free plan.`);
  return 0;
};
