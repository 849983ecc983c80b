import { useTranslation } from '../../Context/Language.js';
import { useLedPeople } from '../../Hooks/useLedPeople.js';
import { RecordField } from './PickerField.js';

/** The form's `agentId`: one of the people whom the user leads. */
export const AgentField = props => {
  const { t } = useTranslation();
  return (
    <RecordField
      name="agentId"
      icon="account-outline"
      label={t('fieldNames.agentId')}
      records={useLedPeople()}
      isRequired
      {...props}
    />
  );
};
