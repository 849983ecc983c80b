import { ABSENCE_OUTCOMES } from '@tidyround/domain/requests/absences';
import { amendRequest } from '@tidyround/domain/requests/processing';
import { useTranslation } from '../../../Context/Language.js';
import { ChoiceField } from '../../../Controls/Forms/ChoiceField.js';
import { Note } from '../../../Controls/Note.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';
import { AbsenceDays } from './AbsenceDays.js';
import { AbsenceKindField } from './AbsenceKindField.js';
import { OverlapWarnings } from './OverlapWarnings.js';

export const AmendAbsenceSheet = ({ request, onClose }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    edit: amendRequest,
    record: request,
    blank: { firstDay: null, lastDay: null, absenceKind: null, outcome: null },
    draftName: null,
    savedMessage: t('requests.saved'),
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('requests.amend')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <AbsenceDays />
      <OverlapWarnings id={request.id} authorId={request.authorId} />
      <AbsenceKindField />
      {Boolean(request.outcome) && (
        <ChoiceField
          name="outcome"
          label={t('requests.decision')}
          options={ABSENCE_OUTCOMES.map(value => ({
            value,
            title: t(`requests.states.${value}`),
          }))}
        />
      )}
      {request.outcome === 'accepted' && (
        <Note>{t('requests.coverStays')}</Note>
      )}
    </FormSheet>
  );
};
