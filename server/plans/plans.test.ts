import { expect, it } from 'vitest';
import { DAY_MS } from '../../core/plans/subscription';
import { signUp } from '../testing/client';
import { connect } from '../testing/phone';
import { serverForTest } from '../testing/serverForTest';

it('gives one trial of seven days, and tells the devices when it ends', async () => {
  const server = await serverForTest();
  const user = await signUp(server);
  server.clock.set('2031-05-01T12:00:00Z');
  const started = await user.call('POST /billing/trial', { key: 'once' });
  expect(started).toMatchObject({
    user: { plan: 'premium', isOnTrial: true, trialEndsAt: expect.stringMatching(/^2031-05-08T12/) },
    quota: { limit: 2_000_000 },
  });
  expect(await user.call('POST /billing/trial', { key: 'once' })).toEqual(started);

  const phone = await connect(user);
  server.clock.advance(7 * DAY_MS);
  await server.runUpkeep();
  await phone.next('accountChanged');
  expect((await user.call('POST /billing/restore')).user).toMatchObject({
    plan: 'free',
    trialEndsAt: started.user.trialEndsAt,
  });
  expect(await user.outcome('POST /billing/trial')).toBe('409 trial_used');
});

it('keeps Premium past the end of the trial once it is bought', async () => {
  const server = await serverForTest();
  const user = await signUp(server);
  await user.call('POST /billing/trial');
  await user.call('POST /billing/purchase');
  server.clock.advance(400 * DAY_MS);
  expect((await user.call('GET /me')).user).toMatchObject({ plan: 'premium', isOnTrial: false });
});

it('refuses the trial and the purchase where the operator grants Premium', async () => {
  const user = await signUp(await serverForTest({ env: { SELF_SERVICE_PREMIUM: 'false' } }));
  expect(await user.outcome('POST /billing/trial')).toBe('403 self_service_off');
  expect(await user.outcome('POST /billing/purchase')).toBe('403 self_service_off');
  expect(await user.call('POST /billing/restore')).toMatchObject({ user: { plan: 'free' }, isSelfService: false });
});
