import { sortBy } from '@tidyround/domain/text/sorting';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { PickerField } from '../../../Controls/Forms/PickerField.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useAll, useMe, useRecords } from '../../../Hooks/useRecords.js';
import { wordIntervention } from '../wordIntervention.js';

// A manager's device holds thousands. Any other offers "Add report" on its own screen.
const MOST_OPTIONS = 100;

const latestWithMineFirst = (interventions, userId) =>
  sortBy(interventions, ({ agentIds, startedAt, createdAt }) =>
    [Number(agentIds.includes(userId)), startedAt ?? createdAt].join(),
  )
    .slice(-MOST_OPTIONS)
    .reverse();

export const InterventionField = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const interventions = useAll('interventions');
  const myId = useMe().id;
  const linkedId = useField('interventionId').value;

  const latest = useMemo(
    () => latestWithMineFirst(interventions, myId),
    [interventions, myId],
  );
  const options = useMemo(() => {
    const ids = new Set([linkedId, ...latest.map(({ id }) => id)]);
    return [...ids].filter(Boolean).map(id => ({
      value: id,
      ...wordIntervention(id, { records, format, t }),
    }));
  }, [latest, linkedId, records, format, t]);

  return (
    <PickerField
      name="interventionId"
      icon="link-variant"
      label={t('fieldNames.interventionId')}
      options={[{ value: null, title: t('reports.notLinked') }, ...options]}
    />
  );
};
