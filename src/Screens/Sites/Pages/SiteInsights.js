import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Line } from '../../../Controls/Layout.js';
import { PeriodBand } from '../../../Controls/PeriodBand.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { FromServer } from '../../Insights/Controls/FromServer.js';
import { Cell, Grid } from '../../Insights/Controls/Grid.js';
import { TeamChoice } from '../../Insights/Controls/TeamChoice.js';
import { HoursChart, VisitsChart } from '../../Insights/Pages/Charts.js';
import { Headlines } from '../../Insights/Pages/Headlines.js';
import { AgentScores, WeakestItems } from '../../Insights/Pages/Rankings.js';
import { SiteHistory } from '../../Insights/Pages/SiteHistory.js';
import {
  useInsights,
  usePeriod,
  useSiteHistory,
} from '../../Insights/useInsights.js';

/** The site's figures and history, for the period in the route. */
export const SiteInsights = ({ site }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { params } = useRoute();
  const period = usePeriod(params);
  const scope = { ...period, siteId: site.id, teamId: params.teamId };
  const insights = useInsights(scope);
  const history = useSiteHistory(scope);
  const props = { figures: insights.data, scope };

  return (
    <>
      <Line wrap gap={10}>
        <View style={[styles.period, !isWide && styles.phonePeriod]}>
          <PeriodBand period={period} onChange={navigation.setParams} />
        </View>
        <TeamChoice teamId={scope.teamId} onChange={navigation.setParams} />
      </Line>
      <FromServer query={insights}>
        <Headlines {...props} />
        <Grid>
          <Cell span={2}>
            <VisitsChart {...props} />
          </Cell>
          <Cell>
            <HoursChart {...props} />
          </Cell>
          <Cell span={2}>
            <FromServer query={history}>
              <SiteHistory history={history.data} />
            </FromServer>
          </Cell>
          <Cell>
            <WeakestItems {...props} />
            <AgentScores {...props} />
          </Cell>
        </Grid>
      </FromServer>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  period: {
    paddingTop: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.header,
  },
  phonePeriod: { flexGrow: 1, flexBasis: 250 },
}));
