import type { Account } from '../../core/contract/accounts';
import { Problem } from '../../core/contract/problems';
import { withPremium, withTrial } from '../../core/plans/subscription';
import { describeAccount, loadUser } from '../accounts/users';
import type { Call, Handlers } from '../http/handlers';
import type { Services } from '../services';
import { changePlan, type PlanChange } from './changePlan';

const upgrade = async (
  { userId, write }: Call<'POST /billing/trial' | 'POST /billing/purchase'>,
  services: Services,
  change: PlanChange,
): Promise<Account> => {
  if (!services.settings.isSelfService) {
    throw new Problem('self_service_off');
  }
  return write(async (tx) => describeAccount(await changePlan(tx, userId, change), services));
};

const startTrial: PlanChange = (plan, now) => {
  if (plan.trialEndsAt !== null) {
    throw new Problem('trial_used');
  }
  return withTrial(plan, now);
};

export const billingHandlers = {
  'POST /billing/trial': (call, services) => upgrade(call, services, startTrial),
  'POST /billing/purchase': (call, services) => upgrade(call, services, withPremium),
  'POST /billing/restore': async ({ userId }, services) =>
    describeAccount(await loadUser(services.database.db, userId), services),
} satisfies Partial<Handlers>;
