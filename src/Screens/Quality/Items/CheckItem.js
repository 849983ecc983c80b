import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { memo } from 'react';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CheckRing, CheckStatus } from '../Controls/CheckMarks.js';
import { selectCheckRow } from '../selectors.js';

export const CheckItem = memo(function CheckItem({ id }) {
  const navigation = useNavigation();
  const format = useFormat();
  const row = useRecordSelector(selectCheckRow, id);
  if (!row) return null;

  const { check, site, sector, agent } = row;
  return (
    <Card onPress={() => navigation.navigate('Check', { id })}>
      <Line gap={12}>
        <CheckRing check={check} size={56} />
        <Column fill gap={2}>
          <Text variant="title" numberOfLines={2}>
            {site}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinLabels(sector, agent)}
          </Text>
          <Line spread wrap gap={4}>
            <Text variant="secondary">
              {capitalise(format.day(check.date))}
            </Text>
            <Line wrap gap={4}>
              <SyncMark id={check.id} />
              <CheckStatus check={check} />
            </Line>
          </Line>
        </Column>
      </Line>
    </Card>
  );
});
