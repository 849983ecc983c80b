import {
  hasValidChecksum,
  normalizeCode,
} from '@tidyround/domain/presence/codeFormat';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { useTranslation } from '../../Context/Language.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { FormSheet } from '../../Controls/Sheets/FormSheet.js';
import { useForm } from '../../Hooks/useForm.js';

export const CodeSheet = ({ siteId, onCode, ...sheetProps }) => {
  const { t } = useTranslation();
  const form = useForm({
    values: { siteCode: '' },
    save: values => {
      const code = normalizeCode(values.siteCode);
      refuseFields({
        siteCode: !hasValidChecksum(code, siteId) && 'wrong_site_code',
      });
      return onCode(code);
    },
  });
  return (
    <FormSheet form={form} title={t('presence.typeCode')} {...sheetProps}>
      <TextField
        name="siteCode"
        label={t('presence.code')}
        hint={t('presence.codeHint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
};
