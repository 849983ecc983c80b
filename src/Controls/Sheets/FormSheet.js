import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../Button.js';
import { Form, FormFailure } from '../Forms/Field.js';
import {
  FormWarningsProvider,
  PinnedWarnings,
  useSaveTitle,
} from '../Forms/FormWarnings.js';
import { Note } from '../Note.js';
import { ConfirmSheet } from './ConfirmSheet.js';

const SaveSheet = ({ confirmTitle, ...sheetProps }) => (
  <ConfirmSheet
    confirmTitle={useSaveTitle(confirmTitle)}
    notice={
      <>
        <PinnedWarnings />
        <FormFailure />
      </>
    }
    {...sheetProps}
  />
);

/**
 * A short form from `useForm`, which closes once it is saved. It has no draft, so
 * Android's Back and a backdrop press ask before discarding unsaved input.
 */
export const FormSheet = ({ form, children, ...sheetProps }) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;

  const handleCloseRequest = () => {
    Keyboard.dismiss();
    setIsConfirmingDiscard(isDirty);
    return !isDirty;
  };

  const discardButton = (
    <Button
      small
      kind="plain"
      tone="warning"
      title={t('common.discard')}
      onPress={sheetProps.onClose}
    />
  );
  return (
    <Form form={form}>
      <FormWarningsProvider>
        <SaveSheet
          onConfirm={form.submit}
          onRequestClose={handleCloseRequest}
          {...sheetProps}
        >
          {isConfirmingDiscard && (
            <Note tone="warning" action={discardButton}>
              {t('common.discardQuestion')}
            </Note>
          )}
          {children}
        </SaveSheet>
      </FormWarningsProvider>
    </Form>
  );
};
