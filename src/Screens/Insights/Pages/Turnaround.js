import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { wordWait } from '../wording.js';

const Waits = ({ screen, icon, figures, waits }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  return (
    <Section
      icon={icon}
      title={t(`menu.${screen}`)}
      aside={<Icon name="chevron-right" tone="muted" />}
      onPress={() => open(screen)}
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

export const Turnaround = ({ figures: { orders, requests } }) => (
  <>
    <Waits
      screen="Orders"
      icon="package-variant-closed"
      figures={orders}
      waits={['decisionMin', 'deliveryMin']}
    />
    <Waits
      screen="Requests"
      icon="message-alert-outline"
      figures={requests}
      waits={['answerMin', 'resolutionMin']}
    />
  </>
);
