import { Form, FormFailure } from '../Forms/Field.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/** A short form from `useForm`, which closes once it is saved. */
export const FormSheet = ({ form, children, ...sheet }) => (
  <ConfirmSheet onConfirm={form.submit} {...sheet}>
    <Form form={form}>
      {children}
      <FormFailure />
    </Form>
  </ConfirmSheet>
);
