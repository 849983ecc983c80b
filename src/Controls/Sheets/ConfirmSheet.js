import { useTranslation } from '../../Context/Language.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { Sheet } from './Sheet.js';

/** Closes after `onConfirm`, unless it returns false. */
export const ConfirmSheet = ({
  title,
  message,
  notice,
  confirmTitle,
  tone,
  onConfirm,
  onClose,
  onRequestClose,
  children,
}) => {
  const { t } = useTranslation();
  const confirm = async () => {
    if ((await onConfirm()) !== false) onClose();
  };

  const footer = (
    <>
      <Button kind="outline" title={t('common.back')} onPress={onClose} />
      <Button fill tone={tone} title={confirmTitle} onPress={confirm} />
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      onRequestClose={onRequestClose}
      notice={notice}
      footer={footer}
    >
      {Boolean(message) && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
};
