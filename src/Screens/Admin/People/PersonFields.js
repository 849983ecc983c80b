import { ROLES, isLead } from '@tidyround/domain/people/roles';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useTranslation } from '../../../Context/Language.js';
import { ChoiceField } from '../../../Controls/Forms/ChoiceField.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { RecordField } from '../../../Controls/Forms/PickerField.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { useAll } from '../../../Hooks/useRecords.js';

const AS_TYPED = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

/** `login` holds further props for the username's field. */
export const PersonFields = ({ login }) => {
  const { t } = useTranslation();
  const teams = useAll('teams');
  const role = useField('role').value;
  // A promoted agent keeps their `teamId` until it is cleared here.
  const showsTeam = Boolean(useField('teamId').value) || !isLead({ role });
  return (
    <>
      <TextField
        name="displayName"
        icon="account-outline"
        label={t('fieldNames.displayName')}
        autoCapitalize="words"
        autoComplete="off"
        isRequired
      />
      <ChoiceField
        name="role"
        icon="shield-account-outline"
        label={t('fieldNames.role')}
        hint={t(`admin.roleHints.${role ?? 'none'}`)}
        options={[
          ...ROLES.map(value => ({ value, title: t(`roles.${value}`) })),
          { value: null, title: t('admin.states.noRole') },
        ]}
      />
      {showsTeam && (
        <RecordField
          name="teamId"
          icon="account-group-outline"
          label={t('fieldNames.teamId')}
          records={teams}
          noneTitle={t('admin.people.noTeam')}
        />
      )}
      <TextField
        name="login"
        icon="key-outline"
        label={t('slips.login')}
        {...AS_TYPED}
        {...login}
      />
      <TextField
        name="staffNumber"
        icon="badge-account-horizontal-outline"
        label={t('fieldNames.staffNumber')}
        {...AS_TYPED}
      />
      <TextField
        name="phone"
        icon="phone-outline"
        label={t('fieldNames.phone')}
        inputMode="tel"
        {...AS_TYPED}
      />
      <TextField
        name="email"
        icon="email-outline"
        label={t('fieldNames.email')}
        inputMode="email"
        {...AS_TYPED}
      />
      <ChoiceField
        name="locale"
        icon="translate"
        label={t('common.language')}
        options={Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({
          value,
          title,
        }))}
      />
    </>
  );
};
