import { getStateWhenClosed } from '@tidyround/domain/planning/closedDays';
import {
  CLOSURE_REASON_LENGTH,
  createClosure,
} from '@tidyround/domain/planning/closures';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { getDayRangeProblems } from '@tidyround/domain/requests/absences';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { Chip } from '../../Controls/Chips.js';
import { useField, useParentForm } from '../../Controls/Forms/Field.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { FormWarning } from '../../Controls/Forms/FormWarnings.js';
import { RecordField } from '../../Controls/Forms/PickerField.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useAll, useRecordSelector } from '../../Hooks/useRecords.js';
import { AbsenceDays } from '../Requests/Controls/AbsenceDays.js';

const REASONS = ['annual', 'works', 'school'];

const selectVisitCounts = (records, { siteIds, firstDay, lastDay }) => {
  if (Object.values(getDayRangeProblems({ firstDay, lastDay })).some(Boolean))
    return {};
  const assignments = siteIds.flatMap(siteId =>
    records.where('assignments', { siteId, cancelled: false }),
  );
  const counts = {};
  for (const visit of expandVisits(assignments, firstDay, lastDay)) {
    const effect = getStateWhenClosed(visit) ?? 'standing';
    counts[effect] = (counts[effect] ?? 0) + 1;
  }
  return counts;
};

const ClosurePreview = () => {
  const { t } = useTranslation();
  const { siteIds, firstDay, lastDay } = useWatch({
    control: useParentForm().control,
  });
  const counts = useRecordSelector(selectVisitCounts, {
    siteIds,
    firstDay,
    lastDay,
  });
  const formatCount = effect =>
    counts[effect] &&
    t(`closures.effects.${effect}`, { count: counts[effect] });
  const lines = ['closed', 'to_reschedule'].map(formatCount).filter(Boolean);
  return (
    <>
      <Note>{lines.join('\n') || t('closures.hint')}</Note>
      {counts.standing > 0 && <FormWarning text={formatCount('standing')} />}
    </>
  );
};

const SitesField = () => {
  const { t } = useTranslation();
  const sites = useAll('sites');
  const field = useField('siteIds');
  const activeIds = sites.filter(({ active }) => active).map(({ id }) => id);
  const hasAll = activeIds.every(id => field.value.includes(id));
  return (
    <RecordField
      name="siteIds"
      icon="office-building-outline"
      label={t('fieldNames.siteIds')}
      isRequired
      records={sites}
      {...(field.value.length > 3 && {
        text: t('closures.siteCount', { count: field.value.length }),
      })}
      aside={
        activeIds.length > 1 && (
          <Chip
            role="checkbox"
            title={t('common.all')}
            isSelected={hasAll}
            onPress={() => field.onChange(hasAll ? [] : activeIds)}
          />
        )
      }
    />
  );
};

const ReasonField = () => {
  const { t } = useTranslation();
  const field = useField('reason');
  return (
    <TextField
      name="reason"
      icon="text"
      label={t('fieldNames.reason')}
      isRequired
      limit={CLOSURE_REASON_LENGTH}
    >
      <Line wrap>
        {REASONS.map(name => t(`closures.reasons.${name}`)).map(reason => (
          <Chip
            key={reason}
            title={reason}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Line>
    </TextField>
  );
};

export const ClosureFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  const form = useRecordForm({
    create: createClosure,
    blank: {
      siteIds: siteId ? [siteId] : [],
      firstDay: null,
      lastDay: null,
      reason: t('closures.reasons.annual'),
    },
    draftName: siteId ?? 'new',
    savedMessage: t('closures.saved'),
  });
  return (
    <FormScreen
      form={form}
      title={t('closures.new')}
      saveTitle={t('closures.save')}
    >
      <SitesField />
      <Section icon="calendar-outline" title={t('planning.when')}>
        <AbsenceDays />
        <ClosurePreview />
      </Section>
      <ReasonField />
    </FormScreen>
  );
};
