import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';

const DONE = { icon: 'check', tone: 'good' };

const listSteps = ({ items, review, closedAt }, t, format) => {
  const formatCount = (key, { length }) =>
    length > 0 && t(key, { count: length });
  const toReview = joinLabels(
    formatCount('payroll.entryCount', review.entries),
    formatCount('payroll.missedCount', review.missedVisits),
    formatCount('payroll.silentCount', review.silentPhones),
  );
  const approvedCount = items.filter(({ approved }) => approved).length;
  return [
    {
      name: 'review',
      ...(toReview ? { icon: 'flag-outline', tone: 'warning' } : DONE),
      detail: toReview || t('hours.allReviewed'),
    },
    {
      name: 'approve',
      ...(approvedCount < items.length
        ? { icon: 'account-check-outline' }
        : DONE),
      detail: t('payroll.approvedOf', {
        approved: approvedCount,
        count: items.length,
      }),
    },
    {
      name: 'close',
      ...(closedAt ? DONE : { icon: 'lock-outline', tone: 'muted' }),
      detail: closedAt
        ? t('payroll.closedOn', {
            day: format.date(format.dateOf(closedAt), 'dayShort'),
          })
        : t('payroll.freezes'),
    },
    {
      name: 'send',
      icon: 'tray-arrow-down',
      tone: closedAt ? 'brand' : 'muted',
      detail: t('payroll.sendSummary'),
    },
  ];
};

/** The four steps of the routine. `onOpen` gets 'review', 'approve', 'close' or 'send'. */
export const Steps = ({ payroll, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <View style={styles.steps}>
      {listSteps(payroll, t, format).map(
        ({ name, icon, tone, detail }, index) => (
          <Card
            key={name}
            style={[styles.step, isWide && styles.wideStep]}
            onPress={() => onOpen(name)}
          >
            <IconCircle icon={icon} tone={tone} size={isWide ? 38 : 30} />
            <Column fill>
              <Text variant={isWide ? 'title' : 'label'}>
                {t('payroll.stepTitle', {
                  number: index + 1,
                  title: t(`payroll.steps.${name}`),
                })}
              </Text>
              <Text variant="secondary">{detail}</Text>
            </Column>
          </Card>
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  step: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
  },
  wideStep: { gap: 10, padding: 14 },
});
