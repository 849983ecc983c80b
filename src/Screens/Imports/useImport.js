import { MOST_BYTES } from '@tidyround/domain/imports/kinds';
import { useState } from 'react';
import { z } from 'zod';
import { pollProgress } from '../../API/pollProgress.js';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useWordFailure } from '../../Hooks/useFailure.js';

// Making ten thousand passwords takes minutes.
const TIMEOUT_MS = 15 * 60_000;

const importAnswer = z.looseObject({
  rows: z.array(z.any()),
  errors: z.array(z.any()),
});

/** Sends the file, and asks the server how far it is until the answer comes. */
const sendWithProgress = (api, { kind, file, params }, onProgress) => {
  const body = new FormData();
  body.append('file', file.part);
  return pollProgress(
    { api, path: '/imports/progress', onProgress },
    reportProgress =>
      api({
        method: 'POST',
        path: `/imports/${kind}`,
        params,
        body,
        answer: importAnswer,
        timeout: TIMEOUT_MS,
        onUploadProgress: ({ loaded, total }) =>
          reportProgress({ step: 'sending', done: loaded, total }),
      }),
  );
};

/** One file's way from the picker, through its preview, to being saved. */
export const useImport = kind => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { files } = useServices();
  const wordFailure = useWordFailure();
  const [job, setJob] = useState({});
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  const fail = error =>
    setFailure(
      error.fields?.file
        ? t(`fieldErrors.${error.fields.file}`)
        : wordFailure(error),
    );

  const send = async ({ file, dateOrder }, commit) => {
    setFailure(null);
    setProgress({ step: 'sending', done: 0, total: 1 });
    await sendWithProgress(
      api,
      { kind, file, params: { commit, dateOrder } },
      setProgress,
    ).then(result => setJob({ file, dateOrder, result }), fail);
    setProgress(null);
  };

  const choose = async () => {
    const file = await files.pickSpreadsheet().catch(fail);
    if (!file) return;
    setJob({});
    if (file.size > MOST_BYTES) setFailure(t('imports.tooLarge'));
    else if (file.size === 0) setFailure(t('fieldErrors.empty_file'));
    else await send({ file });
  };

  return {
    ...job,
    progress,
    failure,
    choose,
    settleDates: dateOrder => send({ ...job, dateOrder }),
    commit: () => send(job, true),
  };
};
