import { buildPath } from '@tidyround/domain/records/write';
import { useTranslation } from '../Context/Language.js';
import { useShareDocument } from '../Hooks/useShareFile.js';
import { Button } from './Button.js';

/** Shares the PDF that the server makes of a record. `params` is that request's query. */
export const SharePdfButton = ({ entity, id, params, fileName, ...button }) => {
  const { t } = useTranslation();
  const shareDocument = useShareDocument(id);
  const request = { path: `${buildPath(entity, id)}/pdf`, params };
  return (
    <Button
      fill
      icon="share-variant-outline"
      title={t('pdf.share')}
      onPress={() => shareDocument(fileName, 'pdf', request)}
      {...button}
    />
  );
};
