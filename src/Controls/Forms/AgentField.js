import { useMemo } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useLedPeople } from '../../Hooks/useLedPeople.js';
import { useField } from './Field.js';
import { optionsOf } from './options.js';
import { PickerField } from './PickerField.js';

/** The form's `agentId`: one of the people whom the user leads. */
export const AgentField = props => {
  const { t } = useTranslation();
  const people = useLedPeople();
  const chosen = useField('agentId').value;
  const options = useMemo(
    () => optionsOf(people, { chosen }),
    [people, chosen],
  );
  return (
    <PickerField
      name="agentId"
      icon="account-outline"
      label={t('fieldNames.agentId')}
      options={options}
      isRequired
      {...props}
    />
  );
};
