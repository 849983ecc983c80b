import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { wordWait } from '../wording.js';

const Waits = ({ kind, title, icon, figures, waits, scope }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Section
      icon={icon}
      title={title}
      aside={<Icon name="chevron-right" tone="muted" />}
      onPress={() => open('FigureRecords', { ...scope, kind })}
    >
      <Line style={{ alignItems: 'flex-start' }}>
        {waits.map(name => (
          <Column key={name} fill>
            <Text variant="heading">
              {wordWait(figures[name], { t, format })}
            </Text>
            <Text variant="secondary">{t(`insights.waits.${name}`)}</Text>
          </Column>
        ))}
      </Line>
      <Text variant="secondary">
        {t('insights.medianOf', { total: figures.count, open: figures.open })}
      </Text>
    </Section>
  );
};

export const Turnaround = ({ figures: { orders, requests }, scope }) => {
  const { t } = useTranslation();
  return (
    <>
      <Waits
        kind="orders"
        title={t('menu.Orders')}
        scope={scope}
        icon="package-variant-closed"
        figures={orders}
        waits={['decisionMin', 'deliveryMin']}
      />
      <Waits
        kind="requests"
        title={t('menu.Requests')}
        scope={scope}
        icon="message-alert-outline"
        figures={requests}
        waits={['answerMin', 'resolutionMin']}
      />
    </>
  );
};
