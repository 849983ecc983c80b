import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { SiteClosuresCard } from '../../Closures/SiteClosuresCard.js';
import { RecentScoresCard } from '../../Quality/Controls/RecentScoresCard.js';
import { CalendarCard } from '../Cards/CalendarCard.js';
import { CrewCard } from '../Cards/CrewCard.js';
import { ScheduleCard } from '../Cards/ScheduleCard.js';
import { SiteFigures } from './SiteFigures.js';

export const SiteOverview = ({ site }) => (
  <>
    <SiteFigures site={site} />
    <CardColumns>
      <CardColumn>
        <ScheduleCard site={site} />
        <CrewCard site={site} />
      </CardColumn>
      <CardColumn>
        <CalendarCard site={site} />
        <SiteClosuresCard site={site} />
      </CardColumn>
    </CardColumns>
    <RecentScoresCard siteId={site.id} />
  </>
);
