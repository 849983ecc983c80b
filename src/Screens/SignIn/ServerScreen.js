import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import {
  chooseServer,
  hostOf,
} from '../../Controllers/Session/serverAddress.js';
import { Button } from '../../Controls/Button.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Text } from '../../Controls/Text.js';
import { useForm } from '../../Hooks/useForm.js';
import { ScanSlipButton } from './Controls/ScanSlipButton.js';
import { Welcome } from './Controls/Welcome.js';

export const ServerScreen = ({ serverUrl, onScanSlip, onBack }) => {
  const { t } = useTranslation();
  const engine = useEngine();
  const form = useForm({
    values: { address: hostOf(serverUrl) },
    save: ({ address }) => chooseServer(engine, address).then(onBack),
  });

  return (
    <Welcome title={t('server.title')}>
      <Form form={form}>
        <ScanSlipButton onPress={onScanSlip} />
        <Text tone="muted">{t('server.why')}</Text>
        <TextField
          name="address"
          label={t('server.address')}
          inputIcon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FormFailure />
        <Button kind="outline" title={t('server.use')} onPress={form.submit} />
        {Boolean(serverUrl) && (
          <Button
            kind="plain"
            title={t('signIn.backToSignIn')}
            onPress={onBack}
          />
        )}
      </Form>
    </Welcome>
  );
};
