import { reaches } from '@tidyround/domain/people/roles';
import { useMemo } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';
import { useField } from './Field.js';
import { optionsOf } from './options.js';
import { PickerField } from './PickerField.js';

/** The form's `agentIds`: the user, the people whom they lead, and whoever is already on it. */
export const CrewField = props => {
  const { t } = useTranslation();
  const records = useRecords();
  const me = useMe();
  const chosen = useField('agentIds').value;

  const options = useMemo(() => {
    const isOffered = ({ id, role }) =>
      chosen.includes(id) || (role && reaches(records, me, id));
    return optionsOf(records.all('users').filter(isOffered), {
      chosen,
      subtitleOf: ({ teamId }) => records.get('teams', teamId)?.name,
    });
  }, [records, me, chosen]);

  return (
    <PickerField
      name="agentIds"
      icon="account-multiple-outline"
      label={t('fieldNames.agentIds')}
      options={options}
      {...props}
    />
  );
};
