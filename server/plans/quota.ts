import { Problem } from '../../core/contract/problems';
import { remainingChars } from '../../core/plans/quota';
import { allowanceAt } from '../../core/plans/subscription';
import { lockUser, updateUser } from '../accounts/users';
import type { Tx } from '../database/database';
import type { JobRow } from '../database/tables';

type Charge = Pick<JobRow, 'userId' | 'charCount' | 'periodStart'>;

export const reserveQuota = async (tx: Tx, userId: string, charCount: number): Promise<Charge> => {
  const allowance = allowanceAt(await lockUser(tx, userId), tx.now);
  if (charCount > remainingChars(allowance)) {
    throw new Problem('quota_exceeded');
  }
  const used = allowance.used + charCount;
  const periodStart = allowance.period?.start ?? null;
  await updateUser(
    tx.db,
    userId,
    periodStart === null ? { freeCharsUsed: used } : { periodStart, periodCharsUsed: used },
  );
  tx.announce({ type: 'account', userId });
  return { userId, charCount, periodStart };
};

/** To the allowance that was charged, whatever the plan is by now. A month that is over gets nothing back. */
export const refundQuota = async (tx: Tx, { userId, charCount, periodStart }: Charge): Promise<void> => {
  const user = await lockUser(tx, userId);
  if (periodStart === null) {
    await updateUser(tx.db, userId, { freeCharsUsed: user.freeCharsUsed - charCount });
  } else if (periodStart === user.periodStart) {
    await updateUser(tx.db, userId, { periodCharsUsed: user.periodCharsUsed - charCount });
  }
  tx.announce({ type: 'account', userId });
};
