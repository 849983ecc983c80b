import { TOP_RATING, bandOfItem } from '@tidyround/domain/quality/score';
import { wordRating } from '@tidyround/domain/quality/wording';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text } from '../../../Controls/Text.js';

export const ItemResults = ({ items }) => (
  <Card>
    {items.map((item, index) => (
      <Column key={index} gap={4}>
        <Line spread style={{ alignItems: 'flex-end' }}>
          <Text>
            {item.label}
            {item.note && <Text variant="secondary"> · {item.note}</Text>}
          </Text>
          <Text variant="label" style={{ flexShrink: 0 }}>
            {wordRating(item)}
          </Text>
        </Line>
        <ProgressBar value={item.rating / TOP_RATING} tone={bandOfItem(item)} />
      </Column>
    ))}
  </Card>
);
