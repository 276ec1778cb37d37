import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/testing/client';
import { button } from './importing';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const openTab = (page: Page, name: 'Projects' | 'Account'): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** On Sign in, until it has gone back. Gives the username, which is unique on the worker's backend. */
export const createAccount = async (page: Page, name = 'Dana'): Promise<string> => {
  const username = `${name.toLowerCase().replace(/\W/g, '')}-${randomUUID().slice(0, 8)}`;
  await page.getByRole('radio', { name: 'I’m new here' }).click();
  await field(page, 'Your name').fill(name);
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(field(page, 'Username')).toBeHidden();
  return username;
};

/** On Sign in. */
export const enterCredentials = async (page: Page, username: string, password = PASSWORD): Promise<void> => {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

/** On the upgrade screen, until it has gone. */
export const startTrial = async (page: Page): Promise<void> => {
  await button(page, 'Start 7-day free trial').click();
  await expect(button(page, 'Upgrade to Premium')).toBeHidden();
};

const openSignIn = async (page: Page): Promise<void> => {
  await openTab(page, 'Account');
  await button(page, 'Sign in').click();
};

/** From Projects and back. Gives the username. */
export const signUp = async (page: Page, name?: string): Promise<string> => {
  await openSignIn(page);
  const username = await createAccount(page, name);
  await openTab(page, 'Projects');
  return username;
};

/** From Projects and back. Gives the username. */
export const signUpWithTrial = async (page: Page, name?: string): Promise<string> => {
  await openSignIn(page);
  const username = await createAccount(page, name);
  await button(page, 'Get Premium').click();
  await startTrial(page);
  await openTab(page, 'Projects');
  return username;
};

/** From Projects and back. */
export const signIn = async (page: Page, username: string): Promise<void> => {
  await openSignIn(page);
  await enterCredentials(page, username);
  await openTab(page, 'Projects');
};
