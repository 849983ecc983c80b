import { useNavigation } from '@react-navigation/native';
import { findValidChecks, latestFirst } from '@tidyround/domain/quality/trend';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { Card, Section } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useRecord,
  useRecordSelector,
  useWhere,
} from '../../../Hooks/useRecords.js';
import { CheckLink } from '../../Quality/Items/CheckLink.js';
import { AppointmentLink } from '../Items/AppointmentLink.js';

const SHOWN = 5;

const RecentScores = ({ agentId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const checks = latestFirst(useRecordSelector(findValidChecks, { agentId }));
  if (checks.length === 0) return null;
  return (
    <Section icon="star-check-outline" title={t('appointments.recentScores')}>
      <Line gap={0} style={{ alignItems: 'flex-start' }}>
        {checks
          .slice(0, SHOWN)
          .reverse()
          .map(({ id, score, date }) => (
            <Touchable
              key={id}
              onPress={() => navigation.push('Check', { id })}
              style={{ width: `${100 / SHOWN}%`, alignItems: 'center', gap: 4 }}
            >
              <ScoreRing score={score} size={44} />
              <Text variant="secondary" center>
                {format.date(date, 'dayShort')}
              </Text>
            </Touchable>
          ))}
      </Line>
    </Section>
  );
};

/** What to have at hand for the talk: its links, the agent's scores and their earlier appointments. */
export const Background = ({ appointment }) => {
  const { t } = useTranslation();
  const { id, agentId, at, checkId, previousId } = appointment;
  const check = useRecord('quality-checks', checkId);
  const previous = useRecord('appointments', previousId);
  const next = useWhere('appointments', { previousId: id });
  const earlier = newestFirst(
    useWhere('appointments', { agentId }),
    'at',
  ).filter(
    other =>
      other.at < at && other.id !== previousId && other.previousId !== id,
  );

  return (
    <>
      {[check, previous, ...next].some(Boolean) && (
        <Card>
          {check && <CheckLink check={check} title={t('quality.check')} />}
          {previous && (
            <AppointmentLink
              appointment={previous}
              title={t('appointments.previous')}
            />
          )}
          {next.map(other => (
            <AppointmentLink
              key={other.id}
              appointment={other}
              title={t('appointments.next')}
            />
          ))}
        </Card>
      )}
      <RecentScores agentId={agentId} />
      {earlier.length > 0 && (
        <Section icon="history" title={t('appointments.earlier')}>
          {earlier.slice(0, SHOWN).map(other => (
            <Column key={other.id} gap={4}>
              <AppointmentLink appointment={other} />
              {other.outcome && <Text numberOfLines={3}>{other.outcome}</Text>}
            </Column>
          ))}
        </Section>
      )}
    </>
  );
};
