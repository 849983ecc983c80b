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
import { sendInvitation } from './accounts.js';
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

// Another organisation on this server may hold a login that looks free here.
const inviteUnderFreeLogin = async (api, fields, nextLogin) => {
  for (;;) {
    try {
      return await sendInvitation(api, {
        ...fields,
        login: nextLogin(fields.displayName),
      });
    } catch (error) {
      if (error.fields?.login !== 'taken') throw error;
    }
  }
};

// Never queued, because the password comes back once, in the server's answer.
const Invitation = () => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const goBack = useGoBack();
  const origin = useRef({ id: useServices().newId() });
  const logins = new Set(useAll('users').map(({ login }) => login));
  const [slip, setSlip] = useState(null);

  const form = useForm({
    values: { ...BLANK, locale: useMe().locale },
    save: async values => {
      const fields = { ...values, ...origin.current };
      setSlip(
        await (values.login.trim()
          ? sendInvitation(api, fields)
          : inviteUnderFreeLogin(api, fields, createLoginMaker(logins))),
      );
      draft.clear();
    },
  });
  const draft = useDraft('users/new', form, origin);
  const name = form.watch('displayName');

  return (
    <FormScreen
      form={{ ...form, draft: slip ? undefined : draft }}
      title={t('admin.people.new')}
      saveTitle={t('admin.people.invite')}
    >
      <PersonFields
        login={{
          placeholder: name && createLoginMaker(logins)(name),
          hint: t('admin.people.loginHint'),
        }}
      />
      {slip && <SlipsSheet slips={[slip]} onClose={goBack} />}
    </FormScreen>
  );
};

const PersonForm = ({ record }) =>
  record ? (
    <AdminForm
      title={record.displayName}
      edit={editUser}
      record={record}
      blank={BLANK}
    >
      <PersonFields login={{ isRequired: true }} />
    </AdminForm>
  ) : (
    <Invitation />
  );

export const PersonFormScreen = withRecord(
  'users',
  'admin.people.one',
  PersonForm,
);
