import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useWorkspace } from '../../../Context/Engine.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { dotted } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { useCheckNames } from '../useCheckNames.js';

const UnfinishedCheck = ({ name, values }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { site, sector, agent } = useCheckNames(values);
  // An edit's draft is named after its check, which may have left this device since.
  const edited = useRecord('quality-checks', name);
  if (!edited && !name.startsWith('new')) return null;

  const params = edited ? { id: edited.id } : { draft: name };
  return (
    <Card>
      <Row
        icon="history"
        tone="warning"
        title={t('quality.unfinished')}
        subtitle={dotted(site, sector, agent)}
        onPress={() => navigation.navigate('CheckForm', params)}
      />
    </Card>
  );
};

/** The drafts on this device, wherever they were begun. */
export const UnfinishedChecks = () => {
  const { drafts } = useWorkspace();
  const { reportError } = useServices();
  const [unfinished, setUnfinished] = useState([]);
  useFocusEffect(
    useCallback(() => {
      drafts.list('quality-checks').then(setUnfinished, reportError);
    }, [drafts, reportError]),
  );
  return unfinished.map(draft => (
    <UnfinishedCheck key={draft.name} {...draft} />
  ));
};
