// At most one of these has a value.
const SINGLE_ACCOUNT_KEY = 'account';
const SHARED_ACCOUNTS_KEY = 'sharedAccounts';

/** False for two sign-ins of one user. */
export const isSameSignIn = (account, other) =>
  account.user.id === other?.user.id && account.signedInAt === other.signedInAt;

/**
 * Who is signed in on this device, as `{ accounts, isShared }`. A shared device
 * stays shared with one account left, until that user has unlocked it.
 */
export const createStoredAccounts = keyValueStorage => ({
  read: async () => {
    const account = await keyValueStorage.get(SINGLE_ACCOUNT_KEY);
    if (account) return { accounts: [account], isShared: false };
    const accounts = (await keyValueStorage.get(SHARED_ACCOUNTS_KEY)) ?? [];
    return { accounts, isShared: accounts.length > 0 };
  },

  write: ({ accounts, isShared }) =>
    accounts.length === 0
      ? keyValueStorage.remove([SINGLE_ACCOUNT_KEY, SHARED_ACCOUNTS_KEY])
      : keyValueStorage.set([
          [SINGLE_ACCOUNT_KEY, isShared ? null : accounts[0]],
          [SHARED_ACCOUNTS_KEY, isShared ? accounts : null],
        ]),
});
