import { useNavigation } from '@react-navigation/native';
import { createHandover } from '@tidyround/domain/planning/handovers';
import { sumWeeklyMinutes } from '@tidyround/domain/planning/workload';
import { addDays } from '@tidyround/domain/time/dates';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../Context/Language.js';
import { Avatar } from '../../Controls/Avatar.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { Field, useField } from '../../Controls/Forms/Field.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { FormWarning } from '../../Controls/Forms/FormWarnings.js';
import { SheetField } from '../../Controls/Forms/PickerField.js';
import { Column } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Note } from '../../Controls/Note.js';
import { Row } from '../../Controls/Row.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import {
  useLookup,
  useRecord,
  useRecordSelector,
} from '../../Hooks/useRecords.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { AgentPickerSheet } from '../Planning/Controls/AgentPickerSheet.js';
import {
  selectContractWarnings,
  selectJobCount,
  selectRows,
  selectSummary,
  selectWork,
} from './selectors.js';
import { SeriesRow } from './SeriesRow.js';
import { withPlannedUser } from './withPlannedUser.js';

// Null is a choice, "Nobody", so a successor who is still to be chosen is blank.
const NOT_CHOSEN = '';

const getDefaultDate = ({ active, lastDay }, today) => {
  if (lastDay >= today) return addDays(lastDay, 1);
  return active && !lastDay ? addDays(today, 1) : today;
};

const SuccessorSheet = props => {
  const { t } = useTranslation();
  const nobody = {
    value: null,
    title: t('handovers.nobody'),
    subtitle: t('handovers.nobodyHint'),
  };
  return <AgentPickerSheet extraOptions={[nobody]} {...props} />;
};

const CoverNote = ({ userId }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const coverButton = (
    <Button
      small
      kind="plain"
      title={t('planning.cover')}
      onPress={() => navigate('Cover', { agentId: userId })}
    />
  );
  return <Note action={coverButton}>{t('handovers.useCover')}</Note>;
};

/** The form's `exceptions`, as one row for each series. */
const SeriesField = ({ rows }) => {
  const { t } = useTranslation();
  const field = useField('exceptions');
  const defaultUserId = useField('toUserId').value;
  const getAssignment = useLookup('assignments');
  const [openRowId, setOpenRowId] = useState(null);
  const openRow = rows.find(({ id }) => id === openRowId);

  const chooseSuccessor = toUserId => {
    const others = field.value.filter(
      ({ assignmentId }) =>
        getAssignment(assignmentId)?.seriesId !== openRow.id,
    );
    const exception = { assignmentId: openRow.assignment.id, toUserId };
    field.onChange(
      toUserId === defaultUserId ? others : [...others, exception],
    );
  };

  return (
    <Card>
      <Field field={field}>
        <Column gap={10}>
          <ShowMore
            isDivided
            first={30}
            items={rows}
            renderItem={row => (
              <SeriesRow row={row} onChoose={() => setOpenRowId(row.id)} />
            )}
          />
        </Column>
      </Field>
      {openRow && (
        <SuccessorSheet
          title={t('fieldNames.toUserId')}
          plans={[openRow.plan]}
          value={openRow.toUserId}
          onChange={chooseSuccessor}
          onClose={() => setOpenRowId(null)}
        />
      )}
    </Card>
  );
};

const Handover = ({ user }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useRuleContext();
  const { today } = context;
  const form = useRecordForm({
    create: createHandover,
    blank: {
      userId: user.id,
      from: getDefaultDate(user, today),
      toUserId: NOT_CHOSEN,
      exceptions: [],
    },
    draftName: null,
    savedMessage: t('handovers.saved'),
  });
  const values = useWatch({ control: form.control });
  const from = values.from > today ? values.from : today;
  const successor = useRecord('users', values.toUserId);
  const work = useRecordSelector(selectWork, user.id, from, context);
  const jobCount = useRecordSelector(selectJobCount, user.id, from, today);
  const rows = useRecordSelector(selectRows, work, values, { t, format });
  const summary = useRecordSelector(selectSummary, rows, from, t);
  const warnings = useRecordSelector(selectContractWarnings, rows, from, t);
  const count =
    rows.filter(({ toUserId }) => toUserId !== user.id).length + jobCount;
  const hours = formatMinutes(
    sumWeeklyMinutes(
      work.map(({ assignment }) => assignment),
      from,
    ),
    t,
  );

  return (
    <FormScreen
      form={form}
      title={t('handovers.title')}
      saveTitle={
        count > 0 ? t('handovers.save', { count }) : t('handovers.title')
      }
      summary={summary}
    >
      {user.active && !user.lastDay && <CoverNote userId={user.id} />}
      <Card>
        <Row
          leading={<Avatar name={user.displayName} size={38} />}
          title={user.displayName}
          subtitle={joinLabels(
            t('handovers.assignmentCount', { count: work.length }),
            t('availability.perWeek', { hours }),
          )}
        />
        <DateField name="from" label={t('fieldNames.from')} />
        <SheetField
          name="toUserId"
          label={t('fieldNames.toUserId')}
          text={
            values.toUserId === null
              ? t('handovers.nobody')
              : successor?.displayName
          }
          renderSheet={sheetProps => (
            <SuccessorSheet
              plans={work.map(({ plan }) => plan)}
              excludedId={user.id}
              {...sheetProps}
            />
          )}
        />
      </Card>
      {rows.length > 0 && <SeriesField rows={rows} />}
      {jobCount > 0 && (
        <Note>
          {t(
            values.toUserId === null
              ? 'handovers.jobsToYou'
              : 'handovers.jobsFollow',
            { count: jobCount },
          )}
        </Note>
      )}
      {rows.length + jobCount === 0 && (
        <Note tone="good">{t('handovers.nothing')}</Note>
      )}
      {Boolean(values.from) && values.from < today && (
        <FormWarning text={t('handovers.startsToday')} />
      )}
      {warnings.map(text => (
        <FormWarning key={text} text={text} />
      ))}
    </FormScreen>
  );
};

export const HandoverScreen = withPlannedUser('handovers.title', Handover);
