import { FigureTiles } from '../../../Controls/RecordPage/FigureTile.js';
import { ComplaintsFigure } from '../../Complaints/ComplaintsFigure.js';
import { MarginFigures } from '../../Contracts/MarginFigures.js';
import { LastCheckFigure } from '../Figures/LastCheckFigure.js';
import { VisitsFigure } from '../Figures/VisitsFigure.js';

export const SiteFigures = ({ site }) => (
  <FigureTiles>
    <VisitsFigure site={site} />
    <MarginFigures site={site} />
    <LastCheckFigure site={site} />
    <ComplaintsFigure site={site} />
  </FigureTiles>
);
