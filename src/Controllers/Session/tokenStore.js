import { Refusal } from '@tidyround/domain/records/refusal';
import { emptyAnswer, signInAnswer } from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { keysOf } from '../Storage/keyValueStorage.js';

const holderOf = account => keysOf(account)('tokens');

/** The tokens of whoever is signed in, and those still to be revoked. */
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

  const withTokens = (account, { accessToken, refreshToken }) => ({
    holder: holderOf(account),
    serverUrl: account.serverUrl,
    accessToken,
    refreshToken,
  });

  const tokensOf = async account => {
    const { current } = await read();
    if (current?.holder !== holderOf(account))
      throw new Refusal('unauthenticated');
    return current;
  };

  const post = ({ serverUrl, refreshToken }, path, answer, signal) =>
    createClient(
      services,
      serverUrl,
    )({ method: 'POST', path, body: { refreshToken }, answer, signal });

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
          ? post(tokens, '/auth/refresh', signInAnswer, signal)
          : tokens,
      ),

    retire: () =>
      update(({ current, toRevoke }) => ({
        toRevoke: toRevoke.concat(current ?? []),
      })),

    revokeRetired: async () => {
      for (const tokens of (await read()).toRevoke) {
        const isRevoked = await post(tokens, '/auth/logout', emptyAnswer).then(
          () => true,
          () => false,
        );
        if (!isRevoked) continue;
        await update(held => ({
          ...held,
          toRevoke: held.toRevoke.filter(
            each => each.refreshToken !== tokens.refreshToken,
          ),
        }));
      }
    },
  };
};
