import { createLoginMaker } from '@tidyround/domain/people/logins';
import { editUser } from '@tidyround/domain/people/users';
import { useRef, useState } from 'react';
import { useServices, useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { FormScreen } from '../../../Controls/Forms/FormScreen.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { useDraft } from '../../../Hooks/useDraft.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';
import { AdminForm } from '../Controls/AdminForm.js';
import { invitePerson, sendUserEdit } from './accounts.js';
import { PersonFields } from './PersonFields.js';
import { SlipsSheet } from './Slips.js';

const BLANK = {
  displayName: '',
  role: 'agent',
  teamId: null,
  login: '',
  staffNumber: '',
  phone: '',
  email: '',
  locale: 'en',
};

// Never queued, because the password comes back once, in the server's answer.
const Invitation = () => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const goBack = useGoBack();
  const { newId } = useServices();
  const origin = useRef({ id: newId() });
  const logins = new Set(useAll('users').map(({ login }) => login));
  const [slip, setSlip] = useState(null);

  const form = useForm({
    values: { ...BLANK, locale: useMe().locale },
    save: async values => {
      setSlip(
        await invitePerson(values, { api, idRef: origin, newId, logins }),
      );
      draft.clear();
    },
  });
  const draft = useDraft('users/new', form, origin);
  const [name, staffNumber] = form.watch(['displayName', 'staffNumber']);

  return (
    <FormScreen
      form={{ ...form, draft: slip ? undefined : draft }}
      title={t('admin.people.new')}
      saveTitle={t('admin.people.invite')}
    >
      <PersonFields
        login={{
          placeholder: name && createLoginMaker(logins)(name, staffNumber),
          hint: t('admin.people.loginHint'),
        }}
      />
      {slip && <SlipsSheet slips={[slip]} onClose={goBack} />}
    </FormScreen>
  );
};

const PersonEdit = ({ record }) => {
  const { api, submit } = useUserSession();
  // A login is unique across organisations, so only the server can accept a new one.
  const submitCommand = (command, patch, options) =>
    'login' in patch
      ? sendUserEdit(api, patch)
      : submit(command, patch, options);
  return (
    <AdminForm
      title={record.displayName}
      edit={editUser}
      record={record}
      blank={BLANK}
      submitCommand={submitCommand}
    >
      <PersonFields login={{ isRequired: true }} />
    </AdminForm>
  );
};

const PersonForm = ({ record }) =>
  record ? <PersonEdit record={record} /> : <Invitation />;

export const PersonFormScreen = withRecord(
  'users',
  'admin.people.one',
  PersonForm,
);
