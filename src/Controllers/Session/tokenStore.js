import { Refusal } from '@tidyround/domain/records/refusal';
import { signInAnswer } from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { keysOf } from '../Storage/keyValueStorage.js';

const getHolderKey = account => keysOf(account)('tokens');

// A sign-in of version 1.0 has no delivery token, so its refresh token stays to revoke it.
const toEndedSignIn = (
  { serverUrl, user, refreshToken, deliveryToken },
  keepsJournal,
) =>
  deliveryToken
    ? { serverUrl, user, deliveryToken, keepsJournal }
    : { serverUrl, refreshToken };

const getLastToken = signIn => signIn.deliveryToken ?? signIn.refreshToken;

// Format 1 held one sign-in, as `current`.
const parseSecrets = text => {
  const { current, ...stored } = JSON.parse(text ?? '{}');
  return { signIns: current ? [current] : [], toRevoke: [], ...stored };
};

const findSignIn = ({ signIns }, account) =>
  signIns.find(({ holder }) => holder === getHolderKey(account));

/** Returns `stored` with the result of `getChanges(signIn)` merged into the sign-in of `account`. */
const changeSignIn = (stored, account, getChanges) => ({
  ...stored,
  signIns: stored.signIns.map(signIn =>
    signIn.holder === getHolderKey(account)
      ? { ...signIn, ...getChanges(signIn) }
      : signIn,
  ),
});

const retireSignIns = (stored, keptAccounts, keepsJournal) => {
  const keptHolders = keptAccounts.map(getHolderKey);
  const isKept = ({ holder }) => keptHolders.includes(holder);
  return {
    signIns: stored.signIns.filter(isKept),
    toRevoke: stored.toRevoke.concat(
      stored.signIns
        .filter(signIn => !isKept(signIn))
        .map(signIn => toEndedSignIn(signIn, keepsJournal)),
    ),
  };
};

/** The tokens and PIN of everyone who is signed in, and the delivery tokens of ended sign-ins. */
export const createTokenStore = services => {
  const { secrets, locks } = services;

  const readSecrets = async () => parseSecrets(await secrets.get());

  const updateSecrets = change =>
    locks.runExclusive('secrets', async () => {
      const stored = change(await readSecrets());
      await secrets.set(JSON.stringify(stored));
      return stored;
    });

  const buildSignIn = (
    account,
    { accessToken, refreshToken, deliveryToken },
  ) => ({
    holder: getHolderKey(account),
    serverUrl: account.serverUrl,
    user: { id: account.user.id, orgId: account.user.orgId },
    accessToken,
    refreshToken,
    deliveryToken,
  });

  const getTokens = async account => {
    const signIn = findSignIn(await readSecrets(), account);
    if (!signIn) throw new Refusal('unauthenticated');
    return signIn;
  };

  const requestTokens = ({ serverUrl, refreshToken }, signal) =>
    createClient(
      services,
      serverUrl,
    )({
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
      answer: signInAnswer,
      signal,
    });

  /** Swaps the tokens for those that `fetchTokens` gives. Refreshes wait until it is done. */
  const exchange = (account, fetchTokens) =>
    locks.runExclusive(keysOf(account)('refresh'), async () => {
      const tokens = await getTokens(account);
      const newSignIn = buildSignIn(account, await fetchTokens(tokens));
      if (newSignIn.accessToken === tokens.accessToken) return tokens;
      await updateSecrets(stored =>
        changeSignIn(stored, account, ({ refreshToken }) =>
          refreshToken === tokens.refreshToken ? newSignIn : {},
        ),
      );
      return newSignIn;
    });

  return {
    getTokens,
    exchange,

    /** Stores a new sign-in, with no PIN, and retires all but those of `otherAccounts`. */
    addSignIn: (account, tokens, otherAccounts) =>
      updateSecrets(stored => {
        const { signIns, toRevoke } = retireSignIns(
          stored,
          otherAccounts,
          true,
        );
        return {
          signIns: [...signIns, buildSignIn(account, tokens)],
          toRevoke,
        };
      }),

    getPin: async account => findSignIn(await readSecrets(), account)?.pin,

    /** Stores and returns `change(pin)`, unless `account` is signed out. */
    updatePin: async (account, change) => {
      const updated = await updateSecrets(stored =>
        changeSignIn(stored, account, ({ pin }) => ({ pin: change(pin) })),
      );
      return findSignIn(updated, account)?.pin;
    },

    /** However many calls and tabs find `staleToken` refused, one of them refreshes. */
    refresh: (account, staleToken, signal) =>
      exchange(account, tokens =>
        tokens.accessToken === staleToken
          ? requestTokens(tokens, signal)
          : tokens,
      ),

    isSignedIn: async account =>
      Boolean(findSignIn(await readSecrets(), account)),

    /** Ends every other sign-in on this device. With `keepsJournal`, what they deliver is journaled. */
    retireAllExcept: (accounts, { keepsJournal }) =>
      updateSecrets(stored => retireSignIns(stored, accounts, keepsJournal)),

    listEnded: async () => (await readSecrets()).toRevoke,

    removeEnded: signIn =>
      updateSecrets(stored => ({
        ...stored,
        toRevoke: stored.toRevoke.filter(
          each => getLastToken(each) !== getLastToken(signIn),
        ),
      })),
  };
};
