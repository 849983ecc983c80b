import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { useForm } from '../../../Hooks/useForm.js';
import { resetPassword } from './accounts.js';
import { SlipsSheet } from './Slips.js';

/** Asks, then gives each of `users` a new temporary password and shows their slips. */
export const ResetSheet = ({ users, onClose }) => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const [everyone] = useState(users);
  const [slips, setSlips] = useState([]);
  const count = everyone.length;

  // After a failure, the next try goes on from where this one stopped.
  const form = useForm({
    save: async () => {
      for (const user of everyone.slice(slips.length)) {
        const slip = await resetPassword(api, user);
        setSlips(made => [...made, slip]);
      }
    },
  });

  if (slips.length === count)
    return <SlipsSheet slips={slips} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t('slips.resetTitle', { count, name: everyone[0].displayName })}
      message={t('slips.resetWarning', { count })}
      confirmTitle={t('slips.reset')}
      onConfirm={() => form.submit().then(() => false)}
      onClose={onClose}
    >
      {slips.length > 0 && <ProgressBar value={slips.length / count} />}
    </FormSheet>
  );
};
