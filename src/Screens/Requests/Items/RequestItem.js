import { useNavigation } from '@react-navigation/native';
import { getRequestKind } from '@tidyround/domain/requests/requests';
import { memo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { RequestStatus } from '../Controls/RequestStatus.js';
import { TYPE_LOOKS } from '../looks.js';
import { useDaysText } from '../useDaysText.js';

export const RequestSummary = ({ request }) => {
  const { t } = useTranslation();
  const daysText = useDaysText();
  const { subject, firstDay } = request;
  const kind = getRequestKind(request);
  const site = useRecord('sites', request.siteId);
  return (
    <>
      <IconCircle {...TYPE_LOOKS[kind]} />
      <Column fill style={{ marginStart: 4 }}>
        <Text variant="title" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="secondary">
          {joinLabels(
            t(`requests.types.${kind}`),
            firstDay ? daysText(request) : site?.name,
          )}
        </Text>
      </Column>
    </>
  );
};

export const RequestItem = memo(function RequestItem({ id }) {
  const navigation = useNavigation();
  const format = useFormat();
  const request = useRecord('requests', id);
  const author = useRecord('users', request?.authorId)?.displayName;
  if (!request) return null;
  return (
    <Card onPress={() => navigation.navigate('Request', { id })}>
      <Line gap={6}>
        <RequestSummary request={request} />
      </Line>
      <Line spread wrap>
        <Text variant="secondary">
          {joinLabels(author, format.day(format.dateOf(request.createdAt)))}
        </Text>
        <Line wrap gap={4} style={{ flexShrink: 1 }}>
          <RequestStatus request={request} />
        </Line>
      </Line>
    </Card>
  );
});
