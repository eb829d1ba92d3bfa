import {
  getCloudId,
  type SyncAccount,
  type SyncConnection,
} from '../../domain/sync/syncConnection';
import type { SecureStorage } from '../../services/secureStorage/secureStorage';
import { SyncStoreError } from '../../services/sync/syncStore';

function getPasswordKey(account: SyncAccount): string {
  return `webdav-password.${getCloudId(account)}`;
}

/** Stores the password of `connection`, and returns the rest of it. */
export async function saveCredentials(
  secureStorage: SecureStorage,
  connection: SyncConnection,
): Promise<SyncAccount> {
  if (connection.provider === 'icloud') {
    return connection;
  }
  const { password, ...account } = connection;
  await secureStorage.setItem(getPasswordKey(account), password);
  return account;
}

export async function loadConnection(
  secureStorage: SecureStorage,
  account: SyncAccount,
): Promise<SyncConnection> {
  if (account.provider === 'icloud') {
    return account;
  }
  const password = await secureStorage.getItem(getPasswordKey(account));
  if (password === null) {
    throw new SyncStoreError('unauthorized');
  }
  return { ...account, password };
}

export async function deleteCredentials(
  secureStorage: SecureStorage,
  account: SyncAccount,
): Promise<void> {
  if (account.provider === 'webdav') {
    await secureStorage.removeItem(getPasswordKey(account));
  }
}
