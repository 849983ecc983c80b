import { isLead } from '@tidyround/domain/people/roles';
import { findValidChecks, latestFirst } from '@tidyround/domain/quality/trend';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Row } from '../../Controls/Row.js';
import { ScoreRing } from '../../Controls/ScoreRing.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe, useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { ScoreTrend } from './Controls/ScoreTrend.js';

const LatestScore = ({ checks, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [latest] = latestFirst(checks);
  const site = useRecord('sites', latest?.siteId);
  const look = latest
    ? {
        leading: <ScoreRing score={latest.score} />,
        subtitle: joinLabels(site?.name, format.day(latest.date)),
      }
    : { icon: 'star-check-outline', subtitle: t('quality.noneLately') };
  return <Row title={t('quality.latestScore')} onPress={onPress} {...look} />;
};

export const QualityWidget = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const checks = useRecordSelector(findValidChecks);
  return (
    <Card isWidget>
      {isLead(useMe()) ? (
        <ScoreTrend
          checks={checks}
          title={t('quality.latestScores')}
          onPress={() => open('Quality')}
        />
      ) : (
        <LatestScore checks={checks} onPress={() => open('MyChecks')} />
      )}
    </Card>
  );
};
