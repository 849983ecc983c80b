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

/** The tokens of whoever is signed in, and the delivery tokens of ended sign-ins. */
export const createTokenStore = services => {
  const { secrets, locks } = services;

  const read = async () => ({
    toRevoke: [],
    ...JSON.parse((await secrets.get()) ?? '{}'),
  });

  const update = change =>
    locks.runExclusive('secrets', async () =>
      secrets.set(JSON.stringify(change(await read()))),
    );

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
    const { current } = await read();
    if (current?.holder !== holderOf(account))
      throw new Refusal('unauthenticated');
    return current;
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
    locks.runExclusive('refresh', async () => {
      const tokens = await tokensOf(account);
      const fresh = withTokens(account, await obtain(tokens));
      if (fresh.accessToken === tokens.accessToken) return tokens;
      await update(held =>
        held.current?.refreshToken === tokens.refreshToken
          ? { ...held, current: fresh }
          : held,
      );
      return fresh;
    });

  return {
    tokensOf,
    exchange,

    keep: (account, tokens) =>
      update(held => ({ ...held, current: withTokens(account, tokens) })),

    /** However many calls and tabs find `staleToken` refused, one of them refreshes. */
    refresh: (account, staleToken, signal) =>
      exchange(account, tokens =>
        tokens.accessToken === staleToken
          ? requestTokens(tokens, signal)
          : tokens,
      ),

    isSignedIn: async account =>
      (await read()).current?.holder === holderOf(account),

    /** Ends the current sign-in on this device. With `keepsJournal`, what it delivers is journaled. */
    retire: ({ keepsJournal }) =>
      update(({ current, toRevoke }) => ({
        toRevoke: toRevoke.concat(
          current ? toEndedSignIn(current, keepsJournal) : [],
        ),
      })),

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
