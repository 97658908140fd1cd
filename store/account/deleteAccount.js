import { getStore } from '../getStore';
import { createQuoteStore } from '../quotes/createQuoteStore';
import { createAccountStore } from './createAccountStore';
import { createEmailProviderStore } from './createEmailProviderStore';

/** Deletes the account and its cloud data, and then its quotes and SMTP settings on this device. */
export async function deleteAccount(services, password) {
  const { uid } = getStore(services, createAccountStore).getState().user;
  const { runWithoutSync, clearOwnerCache } = getStore(services, createQuoteStore).actions;
  await runWithoutSync(() => services.auth.deleteAccount(password));
  await clearOwnerCache(uid);
  await getStore(services, createEmailProviderStore).actions.removeProvider(uid);
}
