import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';

export const ScanSlipButton = props => {
  const { t } = useTranslation();
  return <Button icon="qrcode-scan" title={t('slips.scan')} {...props} />;
};
