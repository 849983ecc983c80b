import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';
import { selectInterventionLabel } from '../selectors.js';

export const LinkedIntervention = ({ id }) => {
  const { t } = useTranslation();
  const { history } = useUserSession();
  const navigation = useNavigation();
  const format = useFormat();
  const isCached = Boolean(useRecord('interventions', id));
  const label = useRecordSelector(selectInterventionLabel, id, { format, t });

  // It may be older than the device's window.
  const load = useCallback(
    () => history.fetchOne('interventions', id),
    [history, id],
  );
  useRemoteQuery(!isCached && load);

  return (
    <Section icon="link-variant" title={t('fieldNames.interventionId')}>
      <Row
        {...label}
        onPress={
          isCached && (() => navigation.navigate('Intervention', { id }))
        }
      />
    </Section>
  );
};
