import { Refusal } from '@tidyround/domain/records/refusal';
import { signInAnswer } from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { keysOf } from '../Storage/keyValueStorage.js';

const holderOf = account => keysOf(account)('tokens');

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
  const { current, ...held } = JSON.parse(text ?? '{}');
  return { signIns: current ? [current] : [], toRevoke: [], ...held };
};

const findSignIn = ({ signIns }, account) =>
  signIns.find(({ holder }) => holder === holderOf(account));

/** Returns `held` with the result of `getChanges(signIn)` merged into the sign-in of `account`. */
const changeSignIn = (held, account, getChanges) => ({
  ...held,
  signIns: held.signIns.map(signIn =>
    signIn.holder === holderOf(account)
      ? { ...signIn, ...getChanges(signIn) }
      : signIn,
  ),
});

const retireSignIns = (held, keptAccounts, keepsJournal) => {
  const keptHolders = keptAccounts.map(holderOf);
  const isKept = ({ holder }) => keptHolders.includes(holder);
  return {
    signIns: held.signIns.filter(isKept),
    toRevoke: held.toRevoke.concat(
      held.signIns
        .filter(signIn => !isKept(signIn))
        .map(signIn => toEndedSignIn(signIn, keepsJournal)),
    ),
  };
};

/** The tokens and PIN of everyone who is signed in, and the delivery tokens of ended sign-ins. */
export const createTokenStore = services => {
  const { secrets, locks } = services;

  const read = async () => parseSecrets(await secrets.get());

  const update = change =>
    locks.runExclusive('secrets', async () => {
      const held = change(await read());
      await secrets.set(JSON.stringify(held));
      return held;
    });

  const withTokens = (
    account,
    { accessToken, refreshToken, deliveryToken },
  ) => ({
    holder: holderOf(account),
    serverUrl: account.serverUrl,
    user: { id: account.user.id, orgId: account.user.orgId },
    accessToken,
    refreshToken,
    deliveryToken,
  });

  const tokensOf = async account => {
    const signIn = findSignIn(await read(), account);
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

  /** Swaps the tokens for those that `obtain` gives. Refreshes wait until it is done. */
  const exchange = (account, obtain) =>
    locks.runExclusive(keysOf(account)('refresh'), async () => {
      const tokens = await tokensOf(account);
      const fresh = withTokens(account, await obtain(tokens));
      if (fresh.accessToken === tokens.accessToken) return tokens;
      await update(held =>
        changeSignIn(held, account, ({ refreshToken }) =>
          refreshToken === tokens.refreshToken ? fresh : {},
        ),
      );
      return fresh;
    });

  return {
    tokensOf,
    exchange,

    /** Stores a new sign-in, with no PIN, and retires all but those of `otherAccounts`. */
    keep: (account, tokens, otherAccounts) =>
      update(held => {
        const { signIns, toRevoke } = retireSignIns(held, otherAccounts, true);
        return { signIns: [...signIns, withTokens(account, tokens)], toRevoke };
      }),

    getPin: async account => findSignIn(await read(), account)?.pin,

    /** Stores and returns `change(pin)`, unless `account` is signed out. */
    updatePin: async (account, change) => {
      const updated = await update(held =>
        changeSignIn(held, account, ({ pin }) => ({ pin: change(pin) })),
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

    isSignedIn: async account => Boolean(findSignIn(await read(), account)),

    /** Ends every other sign-in on this device. With `keepsJournal`, what they deliver is journaled. */
    retireAllExcept: (accounts, { keepsJournal }) =>
      update(held => retireSignIns(held, accounts, keepsJournal)),

    listEnded: async () => (await read()).toRevoke,

    forgetEnded: signIn =>
      update(held => ({
        ...held,
        toRevoke: held.toRevoke.filter(
          each => getLastToken(each) !== getLastToken(signIn),
        ),
      })),
  };
};
