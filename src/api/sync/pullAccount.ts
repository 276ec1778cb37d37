import type { Account } from '../../../core/contract/accounts';
import { isSame } from '../../../core/script/lists';
import { syncedRecords } from '../../store/engine/selectors';
import { editRecord, transact } from '../../store/engine/transaction';
import type { Link } from './link';

export const storeAccount = ({ store, scope }: Link, account: Account): Promise<void> =>
  transact(store, (draft) => {
    const { session } = draft.settings;
    if (session?.scope !== scope || isSame(session.account, account)) {
      return;
    }
    draft.settings.session = { ...session, account };
    for (const record of syncedRecords(draft, scope).filter(({ role }) => role === 'owner')) {
      editRecord(draft, record).isOwnerPremium = account.user.plan === 'premium';
    }
  });
