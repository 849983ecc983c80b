import { Fragment } from 'react';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';

/** `[label, value]` pairs. Empty values are left out. */
export const Facts = ({ facts }) =>
  facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Fragment key={label}>
        <Divider />
        <Line gap={12} style={{ alignItems: 'baseline' }}>
          <Text variant="secondary" style={{ width: '36%', flexShrink: 0 }}>
            {label}
          </Text>
          <Column fill>
            <Text selectable>{value}</Text>
          </Column>
        </Line>
      </Fragment>
    ));
