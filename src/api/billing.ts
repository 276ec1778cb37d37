import type { User } from '../../core/contract/accounts';
import { appStore } from '../store/appStore';
import { updateAccount } from '../store/engine/accountActions';

export type Plan = Pick<User, 'plan' | 'trialEndsAt' | 'isOnTrial'>;

/** What an app store's purchases would plug into. Each call gives the plan as it then stands. */
export interface Billing {
  getPlan: () => Promise<Plan>;
  startTrial: () => Promise<Plan>;
  purchase: () => Promise<Plan>;
  restore: () => Promise<Plan>;
}

const FREE_PLAN: Plan = { plan: 'free', trialEndsAt: null, isOnTrial: false };

const getPlan = async (): Promise<Plan> => appStore.state.getState().settings.session?.account.user ?? FREE_PLAN;

/** Takes no payment: it tells the server, which guards the gates, and stores the plan that comes back. */
export const billing: Billing = {
  getPlan,
  startTrial: () => updateAccount(appStore, 'POST /billing/trial').then(getPlan),
  purchase: () => updateAccount(appStore, 'POST /billing/purchase').then(getPlan),
  restore: () => updateAccount(appStore, 'POST /billing/restore').then(getPlan),
};
