import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { wordIntervention } from '../wordIntervention.js';

export const LinkedIntervention = ({ id }) => {
  const { t } = useTranslation();
  const { history } = useUserSession();
  const navigation = useNavigation();
  const format = useFormat();
  const records = useRecords();
  const isHere = Boolean(records.get('interventions', id));

  // It may be older than the device's window.
  const load = useCallback(
    () => history.fetchOne('interventions', id),
    [history, id],
  );
  useRemoteQuery(!isHere && load);

  return (
    <Section icon="link-variant" title={t('fieldNames.interventionId')}>
      <Row
        {...wordIntervention(id, { records, format, t })}
        onPress={isHere && (() => navigation.navigate('Intervention', { id }))}
      />
    </Section>
  );
};
