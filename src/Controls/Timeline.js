import { IconCircle } from './Icon.js';
import { Column, Line } from './Layout.js';
import { Text } from './Text.js';

/** Each entry is `{ id, icon, tone, title, detail, time, text }`. */
export const Timeline = ({ entries }) =>
  entries.map(({ id, icon, tone, title, detail, time, text }) => (
    <Line key={id} gap={10} style={{ alignItems: 'flex-start' }}>
      <IconCircle icon={icon} tone={tone} size={28} />
      <Column fill gap={2} style={{ paddingTop: 3 }}>
        <Line spread wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
          <Text variant="label">
            {title && `${title} `}
            <Text variant="secondary" style={{ fontWeight: '400' }}>
              {detail}
            </Text>
          </Text>
          <Text variant="secondary" style={{ flexShrink: 0 }}>
            {time}
          </Text>
        </Line>
        {Boolean(text) && <Text>{text}</Text>}
      </Column>
    </Line>
  ));
