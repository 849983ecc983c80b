import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { RequestStatus } from '../Controls/RequestStatus.js';
import { TYPE_LOOKS } from '../looks.js';
import { useDaysText } from '../useDaysText.js';

export const RequestSummary = ({ request, site }) => {
  const { t } = useTranslation();
  const daysText = useDaysText();
  const { type, subject, firstDay } = request;
  return (
    <>
      <IconCircle {...TYPE_LOOKS[type]} />
      <Column fill style={{ marginStart: 4 }}>
        <Text variant="title" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="secondary">
          {joinLabels(
            t(`requests.types.${type}`),
            firstDay ? daysText(request) : site,
          )}
        </Text>
      </Column>
    </>
  );
};

export const RequestItem = ({ request, author, site, onPress }) => {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Line gap={6}>
        <RequestSummary request={request} site={site} />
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
};
