import { reaches } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../Context/Language.js';
import { useLookup, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useField } from './Field.js';
import { RecordField } from './PickerField.js';

/** The people whom `me` may plan, and those in `agentIds`. */
export const selectCrewCandidates = (records, me, agentIds) =>
  records
    .all('users')
    .filter(
      ({ id, role }) =>
        agentIds.includes(id) || (role && reaches(records, me, id)),
    );

/** The form's `agentIds`: the user, the people whom they lead, and whoever is already on it. */
export const CrewField = props => {
  const { t } = useTranslation();
  const agentIds = useField('agentIds').value;
  const candidates = useRecordSelector(selectCrewCandidates, useMe(), agentIds);
  const getTeam = useLookup('teams');
  return (
    <RecordField
      name="agentIds"
      icon="account-multiple-outline"
      label={t('fieldNames.agentIds')}
      records={candidates}
      getSubtitle={({ teamId }) => getTeam(teamId)?.name}
      {...props}
    />
  );
};
