import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useWorkspace } from '../../../Context/Engine.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { dotted } from '../../../Controls/Text.js';
import { useCheckNames } from '../useCheckNames.js';

const UnfinishedCheck = ({ name, values, origin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { site, sector, agent } = useCheckNames(values);
  const params = origin.seen ? { id: origin.id } : { draft: name };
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
