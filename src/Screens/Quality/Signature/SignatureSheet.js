import { signCheck } from '@tidyround/domain/quality/checks';
import {
  getSignedContent,
  isSigned,
} from '@tidyround/domain/quality/signedVersion';
import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Form, FormFailure } from '../../../Controls/Forms/Field.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { SignatureField } from './SignatureField.js';
import { VersionRow } from './VersionRow.js';

export const SignatureSheet = ({ check, onClose }) => {
  const { t } = useTranslation();
  const { submit } = useUserSession();
  // The client signs what they were shown, even if a sync changes the check meanwhile.
  const [shownCheck] = useState(check);
  const form = useForm({
    values: { signature: { name: '', path: '' } },
    save: async ({ signature }, { declined }) => {
      await submit(signCheck, {
        id: check.id,
        signature: declined ? { name: signature.name, declined } : signature,
        base: getSignedContent(shownCheck),
      });
      toast(t('quality.saved'));
      onClose();
    },
  });
  const { isDirty } = form.formState;

  const footer = (
    <>
      {!isSigned(shownCheck) && (
        <Button
          fill
          kind="outline"
          title={t('signatures.declined')}
          onPress={() => form.submit({ declined: true })}
        />
      )}
      <Button
        fill
        icon="check"
        title={t('signatures.sign')}
        onPress={() => form.submit({ declined: false })}
      />
    </>
  );
  return (
    <Form form={form}>
      <Sheet
        title={t('fieldNames.signature')}
        notice={<FormFailure />}
        footer={footer}
        // A hand that rests on the backdrop must not discard the signature.
        onRequestClose={() => !isDirty}
        onClose={onClose}
      >
        <VersionRow version={shownCheck} />
        <TextField
          name="signature.name"
          label={t('signatures.name')}
          autoCapitalize="words"
        />
        <SignatureField name="signature.path" />
      </Sheet>
    </Form>
  );
};
