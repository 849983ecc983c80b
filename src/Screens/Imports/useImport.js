import { MOST_BYTES } from '@tidyround/domain/imports/kinds';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { pollProgress } from '../../API/pollProgress.js';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { toggled } from '../../Controls/Sheets/PickerSheet.js';
import { useWordFailure } from '../../Hooks/useFailure.js';

// Making ten thousand passwords takes minutes.
const TIMEOUT_MS = 15 * 60_000;

const importAnswer = z.looseObject({
  rows: z.array(z.any()),
  errors: z.array(z.any()),
});

/** Uploads `file`, and reports the upload's and then the import's progress to `onProgress`. */
const sendWithProgress = (api, { kind, file, options, params }, onProgress) => {
  const body = new FormData();
  body.append('options', JSON.stringify(options));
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

/** Returns the `skipLines` and `includeLines` that reverse whether a row is skipped. */
const toggleLine = (
  { skipLines = [], includeLines = [] },
  { line, reason },
) => {
  const isAutomatic = reason
    ? reason !== 'chosen'
    : includeLines.includes(line);
  return isAutomatic
    ? { includeLines: toggled(includeLines, line) }
    : { skipLines: toggled(skipLines, line) };
};

/** Holds one import of `kind`: its file, options, preview and commit. */
export const useImport = kind => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { files } = useServices();
  const wordFailure = useWordFailure();
  const [job, setJob] = useState({});
  // The corrections that the preview does not show yet.
  const [pendingOptions, setPendingOptions] = useState(null);
  const requestCount = useRef(0);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  const showFailure = error =>
    setFailure(
      error.fields?.file
        ? t(`fieldErrors.${error.fields.file}`)
        : wordFailure(error),
    );

  const sendFile = async (
    { file, dateOrder, options },
    { commit, isRefresh } = {},
  ) => {
    const requestNumber = ++requestCount.current;
    const isLatest = () => requestNumber === requestCount.current;
    const showProgress = value => isRefresh || setProgress(value);
    setFailure(null);
    showProgress({ step: 'sending', done: 0, total: 1 });
    await sendWithProgress(
      api,
      { kind, file, options, params: { commit, dateOrder } },
      showProgress,
    ).then(
      result => isLatest() && setJob({ file, dateOrder, options, result }),
      error => isLatest() && showFailure(error),
    );
    if (!isLatest()) return;
    setProgress(null);
    setPendingOptions(null);
  };

  const refreshPreview = nextOptions => {
    setPendingOptions(nextOptions);
    return sendFile({ ...job, options: nextOptions }, { isRefresh: true });
  };

  const latestOptions = pendingOptions ?? job.options;
  const changeOptions = changes =>
    refreshPreview({ ...latestOptions, ...changes });

  const choose = async () => {
    const file = await files.pickSpreadsheet().catch(showFailure);
    if (!file) return;
    setJob({});
    if (file.size > MOST_BYTES) setFailure(t('imports.tooLarge'));
    else if (file.size === 0) setFailure(t('fieldErrors.empty_file'));
    else await sendFile({ file, options: {} });
  };

  return {
    ...job,
    options: latestOptions,
    isRefreshing: Boolean(pendingOptions),
    progress,
    failure,
    choose,
    settleDates: dateOrder => sendFile({ ...job, dateOrder }),
    changeOptions,
    // Another sheet has other columns and lines.
    changeSheet: sheet => refreshPreview({ sheet }),
    toggleRow: row => changeOptions(toggleLine(latestOptions, row)),
    commit: () => sendFile(job, { commit: true }),
  };
};
