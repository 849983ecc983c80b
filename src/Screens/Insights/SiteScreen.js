import { useTranslation } from '../../Context/Language.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { FromServer } from './Controls/FromServer.js';
import { Cell, Grid } from './Controls/Grid.js';
import { HoursChart, VisitsChart } from './Pages/Charts.js';
import { Headlines } from './Pages/Headlines.js';
import { AgentScores, WeakestItems } from './Pages/Rankings.js';
import { SiteCard } from './Pages/SiteCard.js';
import { SiteHistory } from './Pages/SiteHistory.js';
import { useInsights, usePeriod, useSiteHistory } from './useInsights.js';

const Site = ({ record: site, navigation, route }) => {
  const { t } = useTranslation();
  const period = usePeriod(route.params);
  const scope = { ...period, siteId: site.id };
  const insights = useInsights(scope);
  const history = useSiteHistory(scope);
  const props = { figures: insights.data, scope };

  const refresh = () => [insights, history].forEach(({ reload }) => reload());

  return (
    <Screen
      isFullWidth
      title={site.name}
      action={{
        icon: 'refresh',
        label: t('insights.refresh'),
        onPress: refresh,
      }}
      band={<PeriodBand period={period} onChange={navigation.setParams} />}
    >
      <SiteCard site={site} period={period} />
      <FromServer answer={insights}>
        <Headlines {...props} />
        <Grid>
          <Cell span={2}>
            <VisitsChart {...props} />
          </Cell>
          <Cell>
            <HoursChart {...props} />
          </Cell>
          <Cell span={2}>
            <FromServer answer={history}>
              <SiteHistory history={history.data} />
            </FromServer>
          </Cell>
          <Cell>
            <WeakestItems {...props} />
            <AgentScores {...props} />
          </Cell>
        </Grid>
      </FromServer>
    </Screen>
  );
};

export const SiteScreen = withRecord('sites', 'fieldNames.siteId', Site);
