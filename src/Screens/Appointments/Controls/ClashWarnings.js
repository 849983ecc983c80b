import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectClashes } from '../selectors.js';
import { useDescribe } from '../useDescribe.js';

const WATCHED = ['agentId', 'date', 'time', 'durationMin'];

/** Names whatever else the agent has at the form's time. It never blocks the save. */
export const ClashWarnings = ({ id }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const { control } = useParentForm();
  const getSite = useLookup('sites');
  const describe = useDescribe();
  const [agentId, date, time, durationMin] = useWatch({
    control,
    name: WATCHED,
  });
  const clashes = useRecordSelector(
    selectClashes,
    { id, agentId, date, time, durationMin },
    timeZone,
  );
  if (!clashes) return null;

  const { visits, appointments, isAgentAbsent } = clashes;
  const clash = (name, slot) => t('appointments.clash', { name, slot });
  const warnings = [
    isAgentAbsent && t('appointments.absentThatDay'),
    ...visits.map(({ assignment: { siteId, start, end } }) =>
      clash(getSite(siteId)?.name, `${start}–${end}`),
    ),
    ...appointments.map(other =>
      clash(describe.type(other), describe.slot(other)),
    ),
  ];
  return warnings
    .filter(Boolean)
    .map((warning, index) => <FormWarning key={index} text={warning} />);
};
