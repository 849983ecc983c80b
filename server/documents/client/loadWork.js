import { groupBy } from '@tidyround/domain/records/groupBy';
import { describeWork } from '@tidyround/domain/sharing/clientWork';
import { isShared } from '@tidyround/domain/sharing/content';
import { sortBy } from '@tidyround/domain/text/sorting';

const findByInterventions = (reader, entity, interventions) =>
  reader.findRecordsMatchingAny(
    entity,
    interventions.map(({ id }) => ({ interventionId: id })),
  );

/** Returns `describeWork` for each of `interventions`. */
export const loadClientWork = async (reader, interventions, now) => {
  const workTimesById = groupBy(
    await findByInterventions(reader, 'work-times', interventions),
    ({ interventionId }) => [interventionId],
  );
  return interventions.map(intervention =>
    describeWork(intervention, workTimesById.get(intervention.id) ?? [], now),
  );
};

/** Returns the shared reports on `interventions`, oldest first. */
export const loadSharedReports = async (reader, interventions) => {
  const reports = await findByInterventions(reader, 'reports', interventions);
  return sortBy(reports.filter(isShared), ({ createdAt }) => createdAt);
};

/** Returns the records of those of `photoIds` that are uploaded, in order. */
export const loadUploadedPhotos = async ({ getRecords }, photoIds) => {
  const photosById = await getRecords('photos', photoIds);
  return photoIds
    .map(id => photosById.get(id))
    .filter(photo => photo?.objectKey);
};
