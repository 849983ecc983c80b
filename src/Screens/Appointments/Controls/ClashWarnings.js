import { findClashes } from '@tidyround/domain/appointments/clashes';
import { isAbsent } from '@tidyround/domain/requests/absences';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { Note } from '../../../Controls/Note.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { isWholeSlot, joinAt } from '../slot.js';
import { useDescribe } from '../useDescribe.js';

const WATCHED = ['agentId', 'date', 'time', 'durationMin'];

/** Names whatever else the agent has at the form's time. It never blocks the save. */
export const ClashWarnings = ({ id }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const { control } = useParentForm();
  const records = useRecords();
  const describe = useDescribe();
  const [agentId, date, time, durationMin] = useWatch({
    control,
    name: WATCHED,
  });
  if (!agentId || !isWholeSlot({ date, time })) return null;

  const { visits, appointments } = findClashes(
    joinAt({ id, agentId, date, time, durationMin }, timeZone),
    { records, timeZone },
  );
  const clash = (name, slot) => t('appointments.clash', { name, slot });
  const warnings = [
    isAbsent(records, agentId, date) && t('appointments.absentThatDay'),
    ...visits.map(({ assignment: { siteId, start, end } }) =>
      clash(records.get('sites', siteId)?.name, `${start}–${end}`),
    ),
    ...appointments.map(other =>
      clash(describe.type(other), describe.slot(other)),
    ),
  ];
  return warnings.filter(Boolean).map((warning, index) => (
    <Note key={index} tone="warning">
      {warning}
    </Note>
  ));
};
