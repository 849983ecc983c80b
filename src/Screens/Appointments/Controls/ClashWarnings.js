import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useLookup,
  useMe,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { selectClashes } from '../selectors.js';
import { useDescribe } from '../useDescribe.js';

const WATCHED = ['agentId', 'date', 'time', 'durationMin'];

/** Names whatever else the agent or the organiser has at the form's time. It never blocks the save. */
export const ClashWarnings = ({ appointment }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const { control } = useParentForm();
  const getSite = useLookup('sites');
  const getUser = useLookup('users');
  const me = useMe();
  const { id, organiserId = me.id } = appointment ?? {};
  const describe = useDescribe();
  const [agentId, date, time, durationMin] = useWatch({
    control,
    name: WATCHED,
  });
  const clashes = useRecordSelector(
    selectClashes,
    { id, agentId, organiserId, date, time, durationMin },
    timeZone,
  );
  if (!clashes) return null;

  const { visits, appointments, organiserAppointments, isAgentAbsent } =
    clashes;
  const formatClash = (name, slot) => t('appointments.clash', { name, slot });
  const warnings = [
    isAgentAbsent && t('appointments.absentThatDay'),
    ...visits.map(({ assignment: { siteId, start, end } }) =>
      formatClash(getSite(siteId)?.name, `${start}–${end}`),
    ),
    ...appointments.map(other =>
      formatClash(describe.type(other), describe.slot(other)),
    ),
    ...organiserAppointments.map(other =>
      t('appointments.organiserClash', {
        organiser: getUser(organiserId)?.displayName,
        person: getUser(other.agentId)?.displayName,
        slot: describe.slot(other),
      }),
    ),
  ];
  return warnings
    .filter(Boolean)
    .map((warning, index) => <FormWarning key={index} text={warning} />);
};
