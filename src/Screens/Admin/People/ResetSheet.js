import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Form, FormFailure } from '../../../Controls/Forms/Field.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Text } from '../../../Controls/Text.js';
import { useForm } from '../../../Hooks/useForm.js';
import { resetPassword } from './accounts.js';
import { SlipList, SlipsButton } from './Slips.js';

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

  // Both steps return a Sheet, so React keeps one Modal. iOS may not present
  // a second while it dismisses the first.
  if (slips.length === count) {
    return (
      <Sheet
        title={t('slips.title', { count })}
        onClose={onClose}
        footer={<SlipsButton fill slips={slips} />}
      >
        <SlipList slips={slips} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('slips.resetTitle', { count, name: everyone[0].displayName })}
      onClose={onClose}
      notice={
        <Form form={form}>
          <FormFailure />
        </Form>
      }
      footer={
        <>
          <Button kind="outline" title={t('common.back')} onPress={onClose} />
          <Button fill title={t('slips.reset')} onPress={form.submit} />
        </>
      }
    >
      <Text>{t('slips.resetWarning', { count })}</Text>
      {slips.length > 0 && <ProgressBar value={slips.length / count} />}
    </Sheet>
  );
};
