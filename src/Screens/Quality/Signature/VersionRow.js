import { Row } from '../../../Controls/Row.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectCheckNames } from '../selectors.js';

/** The score, place and date of a check, or of its signed version. */
export const VersionRow = ({ version }) => {
  const format = useFormat();
  const { site, sector } = useRecordSelector(selectCheckNames, version);
  return (
    <Row
      leading={<ScoreRing score={version.score} size={44} />}
      title={site}
      subtitle={joinLabels(sector, format.date(version.date, 'day'))}
    />
  );
};
