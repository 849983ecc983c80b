import { useNavigation } from '@react-navigation/native';
import { TARGET_SCORE } from '@tidyround/domain/quality/score';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { ScoreChart } from '../../../Controls/ScoreChart.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectChecks } from '../selectors.js';

const WIDE_CHECK_COUNT = 10;

// Each point is a target, and six fit the narrowest phone.
const PHONE_CHECK_COUNT = 6;

/** The latest scores of the site `siteId`, or of the person `agentId`. */
export const RecentScoresCard = ({ siteId, agentId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const checkCount = useIsWide() ? WIDE_CHECK_COUNT : PHONE_CHECK_COUNT;
  const points = useRecordSelector(selectChecks, { siteId, agentId })
    .slice(0, checkCount)
    .reverse()
    .map(({ id, date, score }) => ({
      name: t('insights.check'),
      tick: format.date(date, 'dayShort'),
      score,
      onPress: () => navigation.navigate('Check', { id }),
    }));

  return (
    <Section
      icon="star-check-outline"
      title={t('menu.Quality')}
      aside={capitalise(t('common.target', { score: TARGET_SCORE }))}
    >
      {points.length > 0 ? (
        <ScoreChart points={points} />
      ) : (
        <Text tone="muted">{t('pages.noChecks')}</Text>
      )}
    </Section>
  );
};
