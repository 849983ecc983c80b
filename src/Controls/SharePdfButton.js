import { buildPath } from '@tidyround/domain/records/write';
import { useSelector } from 'react-redux';
import { useTranslation } from '../Context/Language.js';
import { useShareFile } from '../Hooks/useShareFile.js';
import { selectOutbox } from '../Redux/selectors.js';
import { Button } from './Button.js';
import { toast } from './Toasts.js';

/** The server makes a record's PDF, so it must first have the record as it shows here. */
export const SharePdfButton = ({ entity, id, fileName, ...button }) => {
  const { t } = useTranslation();
  const share = useShareFile();
  const isWaiting = useSelector(state =>
    selectOutbox(state).waiting.some(({ recordId }) => recordId === id),
  );
  const press = () =>
    isWaiting
      ? toast(t('pdf.syncFirst'), 'warning')
      : share(fileName, 'pdf', { path: `${buildPath(entity, id)}/pdf` });
  return (
    <Button
      fill
      icon="share-variant-outline"
      title={t('pdf.share')}
      onPress={press}
      {...button}
    />
  );
};
