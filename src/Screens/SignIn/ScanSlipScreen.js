import { useState } from 'react';
import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { hostOf } from '../../Controllers/Session/serverAddress.js';
import { readSlip, signInWithSlip } from '../../Controllers/Session/slip.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { Divider } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { ScannerLayout } from '../../Controls/Scanner/ScannerFrame.js';
import { Text } from '../../Controls/Text.js';
import { useForm } from '../../Hooks/useForm.js';
import { PlainFrame } from './Controls/PlainFrame.js';
import { Welcome } from './Controls/Welcome.js';

const SlipConfirmation = ({ slip, onBack }) => {
  const { t } = useTranslation();
  const engine = useEngine();
  const form = useForm({
    values: {},
    save: () => signInWithSlip(engine, slip),
  });
  return (
    <Welcome title={t('slips.confirmTitle')}>
      <Form form={form}>
        <Card>
          <Row
            icon="server-outline"
            title={hostOf(slip.serverUrl)}
            subtitle={t('slips.address')}
          />
          <Divider />
          <Row
            icon="account-outline"
            title={slip.login}
            subtitle={t('slips.login')}
          />
        </Card>
        <Text tone="muted">{t('slips.confirmHint')}</Text>
        <FormFailure />
        <Button title={t('slips.confirm')} onPress={form.submit} />
        <Button
          kind="plain"
          title={t('signIn.backToSignIn')}
          onPress={onBack}
        />
      </Form>
    </Welcome>
  );
};

/** Nothing is sent to a scanned address until the user has confirmed it. */
export const ScanSlipScreen = ({ onBack }) => {
  const { t } = useTranslation();
  const engine = useEngine();
  const [slip, setSlip] = useState(null);

  if (slip && !slip.error)
    return <SlipConfirmation slip={slip} onBack={onBack} />;
  return (
    <ScannerLayout
      isActive
      FrameComponent={PlainFrame}
      title={t('slips.scan')}
      hint={t('slips.scanHint')}
      warning={slip && t(`slips.scanErrors.${slip.error}`)}
      onScan={text => setSlip(readSlip(engine, text))}
      onClose={onBack}
    />
  );
};
