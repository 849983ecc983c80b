import { useCallback } from 'react';
import { itemsAnswer } from '../API/answers.js';
import { useUserSession } from '../Context/Engine.js';
import { useRemoteQuery } from './useRemoteQuery.js';

/**
 * `useRemoteQuery` for a GET of `path`. `params` are compared by value, and
 * `answer` and `entities` must be constants.
 */
export const useApiQuery = ({
  path,
  params = {},
  answer = itemsAnswer,
  entities,
  isEnabled = true,
}) => {
  const { api } = useUserSession();
  const paramsJson = JSON.stringify(params);
  const load = useCallback(
    () => api({ path, params: JSON.parse(paramsJson), answer }),
    [api, path, paramsJson, answer],
  );
  return useRemoteQuery(isEnabled && load, entities);
};
