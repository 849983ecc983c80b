import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { SiteInstructions } from '../../Planning/Controls/SiteInstructions.js';
import { RecentScoresCard } from '../../Quality/Controls/RecentScoresCard.js';
import { SiteFigures } from './SiteFigures.js';

export const SiteOverview = ({ site }) => (
  <>
    <SiteFigures site={site} />
    <CardColumns>
      <CardColumn>
        <SiteInstructions siteId={site.id} />
      </CardColumn>
    </CardColumns>
    <RecentScoresCard siteId={site.id} />
  </>
);
