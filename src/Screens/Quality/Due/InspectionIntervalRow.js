import { MAX_INSPECTION_DAYS } from '@tidyround/domain/quality/inspections';
import { editSite } from '@tidyround/domain/sites/sites';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Row } from '../../../Controls/Row.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';

// Text that is no number stays text, so that the command's schema refuses it.
const parseDayCount = value => {
  const text = String(value ?? '').trim();
  if (text === '') return null;
  return Number.isNaN(Number(text)) ? text : Number(text);
};

const IntervalSheet = ({ site, onClose }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    edit: editSite,
    record: site,
    blank: { inspectEveryDays: null },
    toFields: values => ({
      inspectEveryDays: parseDayCount(values.inspectEveryDays),
    }),
    draftName: null,
    savedMessage: t('inspections.saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('inspections.title')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="inspectEveryDays"
        label={t('fieldNames.inspectEveryDays')}
        hint={t('inspections.intervalHint', { max: MAX_INSPECTION_DAYS })}
        inputMode="numeric"
      />
    </FormSheet>
  );
};

export const InspectionIntervalRow = ({ site }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const count = site.inspectEveryDays;
  return (
    <>
      <Row
        icon="calendar-sync-outline"
        title={t('inspections.title')}
        subtitle={
          count
            ? t('inspections.every', { count })
            : t('inspections.unscheduled')
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <IntervalSheet site={site} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};
