import { useServices, useUserSession } from '../Context/Engine.js';
import { useAttempt } from './useFailure.js';

const TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `share(title, extension, request)` fetches a file, then shares or downloads it. */
export const useShareFile = () => {
  const { api } = useUserSession();
  const { files } = useServices();
  const attempt = useAttempt();

  return (title, extension, request) =>
    attempt(async () => {
      const type = TYPES[extension];
      const name = `${title.replace(/[\s\\/:*?"<>|#%]+/g, ' ').trim()}.${extension}`;
      await files.share({
        name,
        type,
        bytes: await api({ ...request, fileType: type }),
      });
    });
};
