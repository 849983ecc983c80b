import { useStore } from 'react-redux';
import { useServices, useUserSession } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { toast } from '../Controls/Toasts.js';
import { selectOutbox } from '../Redux/selectors.js';
import { useAttempt } from './useFailure.js';

const TYPES = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/**
 * `share(title, extension, request)` fetches a file, then shares or downloads it.
 * With `request.isLarge`, a phone streams the file to its disk.
 */
export const useShareFile = () => {
  const { api } = useUserSession();
  const { files } = useServices();
  const attempt = useAttempt();

  return (title, extension, { isLarge, ...request }) =>
    attempt(async () => {
      const type = TYPES[extension];
      const name = `${title.replace(/[\s\\/:*?"<>|#%]+/g, ' ').trim()}.${extension}`;
      const fetchFile = transport =>
        api({ ...request, fileType: type, transport });
      return isLarge && files.shareDownload
        ? files.shareDownload({ name, type, fetchFile })
        : files.share({ name, type, bytes: await fetchFile() });
    });
};

/**
 * The same for a document that may go to a client. It is refused while the queue holds
 * a change to `recordId` or to what is shared, which the server would not know of.
 */
export const useShareDocument = recordId => {
  const { t } = useTranslation();
  const store = useStore();
  const shareFile = useShareFile();
  const changesDocument = write =>
    write.recordId === recordId || 'sharedWithClient' in write.body;

  return (...args) =>
    selectOutbox(store.getState()).waiting.some(changesDocument)
      ? toast(t('pdf.syncFirst'), 'warning')
      : shareFile(...args);
};
