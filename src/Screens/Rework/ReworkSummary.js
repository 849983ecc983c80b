import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { useCallback } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { Card } from '../../Controls/Card.js';
import { PhotoSection } from '../../Controls/Photos/PhotoSection.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';
import { selectRecords } from '../../Redux/selectors.js';
import { BeforeAndAfter } from './BeforeAndAfter.js';
import { ReworkRow } from './ReworkRow.js';
import { selectAfterReports, selectReworks } from './selectors.js';

// A manager's device drops finished work sooner than the record that it puts right.
const useOlderRework = (linkField, sourceId) => {
  const { history, store } = useUserSession();
  const load = useCallback(async () => {
    const link = { [linkField]: sourceId };
    await history.fetchList('interventions', link);
    return Promise.all(
      selectReworks(selectRecords(store.getState()), link).map(({ id }) =>
        history.fetchList('reports', { interventionId: id }),
      ),
    );
  }, [history, store, linkField, sourceId]);
  useRemoteQuery(load);
};

/** The photos of `source`, a complaint or a report, with the rework that names it in `linkField`. */
export const ReworkSummary = ({ source, linkField }) => {
  const link = { [linkField]: source.id };
  const reworks = useRecordSelector(selectReworks, link);
  const afterReports = useRecordSelector(selectAfterReports, link);
  useOlderRework(linkField, source.id);

  return (
    <>
      {afterReports.length > 0 ? (
        <BeforeAndAfter source={source} afterReports={afterReports} />
      ) : (
        <PhotoSection ids={photoIdsOf(source)} />
      )}
      {reworks.length > 0 && (
        <Card>
          {reworks.map(rework => (
            <ReworkRow key={rework.id} rework={rework} />
          ))}
        </Card>
      )}
    </>
  );
};
