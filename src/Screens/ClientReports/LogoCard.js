import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { z } from 'zod';
import { emptyAnswer } from '../../API/answers.js';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Section } from '../../Controls/Card.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { Text } from '../../Controls/Text.js';
import { useApiQuery } from '../../Hooks/useApiQuery.js';
import { useWordFailure } from '../../Hooks/useFailure.js';

const LOGO_REQUEST = {
  path: '/logo',
  answer: z.object({ dataUri: z.string().nullable() }),
};

export const LogoCard = () => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { files } = useServices();
  const wordFailure = useWordFailure();
  const [failure, setFailure] = useState(null);
  const { data, error: loadError, reload } = useApiQuery(LOGO_REQUEST);
  const uri = data?.dataUri;

  const changeLogo = async sendRequest => {
    setFailure(null);
    await sendRequest().then(reload, error => {
      const problem = error.fields?.file;
      setFailure(
        problem
          ? t([
              `clientReports.logo.errors.${problem}`,
              `fieldErrors.${problem}`,
            ])
          : wordFailure(error),
      );
    });
  };

  const uploadLogo = async () => {
    const file = await files.pickImage();
    if (!file) return;
    const body = new FormData();
    body.append('file', file.part);
    await api({ ...LOGO_REQUEST, method: 'POST', body });
  };

  const deleteLogo = () =>
    api({ ...LOGO_REQUEST, method: 'DELETE', answer: emptyAnswer });

  return (
    <Section icon="image-outline" title={t('clientReports.logo.title')}>
      <Text variant="secondary">{t('clientReports.logo.hint')}</Text>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          aria-label={t('clientReports.logo.title')}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      {Boolean(loadError) && (
        <Note tone="warning">{t('common.couldNotLoad')}</Note>
      )}
      {Boolean(failure) && <Note tone="bad">{failure}</Note>}
      <Line wrap>
        <Button
          small
          kind="outline"
          icon="file-upload-outline"
          title={t('clientReports.logo.choose')}
          onPress={() => changeLogo(uploadLogo)}
          style={styles.button}
        />
        {Boolean(uri) && (
          <Button
            small
            kind="plain"
            tone="bad"
            title={t('clientReports.logo.remove')}
            onPress={() => changeLogo(deleteLogo)}
            style={styles.button}
          />
        )}
      </Line>
    </Section>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  logo: { width: '100%', height: 64 },
});
