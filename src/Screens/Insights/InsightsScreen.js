import { useTranslation } from '../../Context/Language.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { FromServer } from './Controls/FromServer.js';
import { Cell, Grid } from './Controls/Grid.js';
import { TeamChoice } from './Controls/TeamChoice.js';
import { HoursChart, VisitsChart } from './Pages/Charts.js';
import { Headlines } from './Pages/Headlines.js';
import { MissedVisits } from './Pages/MissedVisits.js';
import { AgentScores, SiteScores, WeakestItems } from './Pages/Rankings.js';
import { Sites } from './Pages/Sites.js';
import { Turnaround } from './Pages/Turnaround.js';
import { useInsights, usePeriod } from './useInsights.js';

const Dashboard = props => (
  <>
    <Headlines {...props} />
    <Grid>
      <Cell span={2}>
        <VisitsChart {...props} />
      </Cell>
      <Cell>
        <HoursChart {...props} />
      </Cell>
      <Cell>
        <SiteScores {...props} />
      </Cell>
      <Cell>
        <AgentScores {...props} />
      </Cell>
      <Cell>
        <WeakestItems {...props} />
      </Cell>
      <Cell span={2}>
        <Sites {...props} />
      </Cell>
      <Cell>
        <Turnaround {...props} />
        <MissedVisits {...props} />
      </Cell>
    </Grid>
  </>
);

export const InsightsScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const period = usePeriod(params);
  const scope = { ...period, teamId: params.teamId };
  const insights = useInsights(scope);

  return (
    <Screen
      isFullWidth
      title={t('menu.Insights')}
      action={{
        icon: 'refresh',
        label: t('insights.refresh'),
        onPress: insights.reload,
      }}
      band={<PeriodBand period={period} onChange={navigation.setParams} />}
    >
      <TeamChoice teamId={scope.teamId} onChange={navigation.setParams} />
      <FromServer query={insights}>
        <Dashboard figures={insights.data} scope={scope} />
      </FromServer>
      {insights.error && !insights.data && <Sites scope={scope} />}
    </Screen>
  );
};
