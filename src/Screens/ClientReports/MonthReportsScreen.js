import { fold } from '@tidyround/domain/text/search';
import { byName, sortBy } from '@tidyround/domain/text/sorting';
import {
  getLastMonth,
  getMonthPeriod,
  parseMonthOr,
} from '@tidyround/domain/time/months';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Section } from '../../Controls/Card.js';
import { Column } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { Text } from '../../Controls/Text.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { LogoCard } from './LogoCard.js';
import { useMonthZip } from './useMonthZip.js';
import { ZipProgress } from './ZipProgress.js';

const INITIAL_SITE_COUNT = 30;

// A site that was archived during or after `month` may still have a report for it.
const selectSitesByClient = (records, month) => {
  const sites = records
    .all('sites')
    .filter(({ active, updatedAt }) => active || updatedAt >= month);
  return sortBy(byName(sites), ({ clientName }) => fold(clientName ?? ''));
};

export const MonthReportsScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const month = parseMonthOr(getLastMonth(useToday()), route.params?.month);
  const sites = useRecordSelector(selectSitesByClient, month);
  const { progress, shareZip } = useMonthZip(month);

  const footer = progress ? (
    <Column fill>
      <ZipProgress progress={progress} />
    </Column>
  ) : (
    <Button
      fill
      icon="folder-zip-outline"
      title={t('clientReports.shareZip')}
      onPress={shareZip}
    />
  );

  return (
    <Screen
      title={t('clientReports.title')}
      band={<MonthBand month={month} onChange={navigation.setParams} />}
      footer={footer}
    >
      <LogoCard />
      <Section icon="office-building-outline" title={t('insights.sites')}>
        <Text variant="secondary">
          {sites.length > 0
            ? t('clientReports.sitesHint')
            : t('insights.noSites')}
        </Text>
        <ShowMore
          isDivided
          items={sites}
          first={INITIAL_SITE_COUNT}
          renderItem={({ id, name, clientName }) => (
            <Row
              title={name}
              subtitle={clientName || t('clientReports.noClient')}
              onPress={() =>
                navigation.navigate('ClientReport', {
                  id,
                  ...getMonthPeriod(month),
                })
              }
            />
          )}
        />
      </Section>
    </Screen>
  );
};
