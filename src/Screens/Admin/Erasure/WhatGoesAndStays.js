import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';

const LISTS = [
  {
    name: 'goes',
    icon: 'delete-outline',
    mark: { name: 'close', tone: 'bad' },
    items: ['identity', 'mentions', 'signIns', 'requests', 'appointments'],
  },
  {
    name: 'stays',
    icon: 'archive-outline',
    mark: { name: 'check', tone: 'good' },
    items: ['visits', 'work'],
  },
];

export const WhatGoesAndStays = () => {
  const { t } = useTranslation();
  return LISTS.map(({ name, icon, mark, items }) => (
    <Section key={name} icon={icon} title={t(`erasure.${name}.title`)}>
      {items.map(item => (
        <Line
          key={item}
          style={{ alignItems: 'flex-start', paddingStart: 4 }}
          gap={14}
        >
          <Icon size={20} {...mark} />
          <Text>{t(`erasure.${name}.${item}`)}</Text>
        </Line>
      ))}
    </Section>
  ));
};
