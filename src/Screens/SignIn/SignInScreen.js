import { refuseFields } from '@tidyround/domain/records/refusal';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { hostOf } from '../../Controllers/Session/serverAddress.js';
import { Button } from '../../Controls/Button.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { PasswordField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { PrivacyLink } from '../../Controls/PrivacyLink.js';
import { useForm } from '../../Hooks/useForm.js';
import { selectIsShared, selectSelectedUser } from '../../Redux/session.js';
import { LoginField } from './Controls/LoginField.js';
import { ScanSlipButton } from './Controls/ScanSlipButton.js';
import { Welcome } from './Controls/Welcome.js';
import { ForgotPasswordScreen } from './ForgotPasswordScreen.js';
import { ScanSlipScreen } from './ScanSlipScreen.js';
import { ServerScreen } from './ServerScreen.js';
import { SharedSignInActions } from './SharedDevice/SharedSignInActions.js';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { signIn, hasUnconfirmedPassword, services } = useEngine();
  const { SignInExtras } = services;
  const endedBy = useSelector(state => state.session.endedBy);
  const serverUrl = useSelector(state => state.device.serverUrl);
  const isShared = useSelector(selectIsShared);
  const selectedLogin = useSelector(state => selectSelectedUser(state)?.login);
  const [asksServer, setAsksServer] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const [hasForgotten, setHasForgotten] = useState(false);

  const form = useForm({
    values: { login: selectedLogin ?? '', password: '' },
    save: ({ login, password }) => {
      refuseFields({
        login: !login.trim() && 'required',
        password: !password && 'required',
      });
      return signIn({ login, password });
    },
  });

  if (isScanning) return <ScanSlipScreen onBack={() => setIsScanning(false)} />;
  if (asksServer || !serverUrl) {
    return (
      <ServerScreen
        serverUrl={serverUrl}
        onScanSlip={() => setIsScanning(true)}
        onBack={() => setAsksServer(false)}
      />
    );
  }
  if (hasForgotten) {
    return (
      <ForgotPasswordScreen
        login={form.getValues('login')}
        onBack={() => setHasForgotten(false)}
      />
    );
  }
  return (
    <Welcome title={t('signIn.title')}>
      <Form form={form}>
        {endedBy && !form.failure && (
          <Note tone="warning">
            {endedBy === 'unauthenticated' && hasUnconfirmedPassword()
              ? t('signIn.useNewPassword')
              : t(`refusals.${endedBy}`)}
          </Note>
        )}
        <LoginField
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          name="password"
          label={t('signIn.password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FormFailure />
        <Button
          title={t('signIn.title')}
          onPress={form.submit}
          style={{ marginTop: 12 }}
        />
        <ScanSlipButton kind="outline" onPress={() => setIsScanning(true)} />
        <Button
          small
          kind="plain"
          title={t('signIn.forgot')}
          onPress={() => setHasForgotten(true)}
        />
        {isShared && <SharedSignInActions />}
        {services.serverSchemes && !isShared && (
          <Button
            small
            kind="plain"
            tone="muted"
            icon="server-outline"
            title={t('server.named', { host: hostOf(serverUrl) })}
            onPress={() => setAsksServer(true)}
          />
        )}
        <PrivacyLink />
        {SignInExtras && <SignInExtras />}
      </Form>
    </Welcome>
  );
};
