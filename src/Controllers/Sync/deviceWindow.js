import { entities } from '@tidyround/domain/commands/registry';
import {
  getRetentionDate,
  windowStart,
} from '@tidyround/domain/records/window';

/** A test for the records of an entity that are older than a device keeps. */
const isOlderThanWindow = (entity, { records, role, today }) => {
  const firstDay = windowStart(entity, role, today);
  return record =>
    (getRetentionDate(entity, record, records) ?? firstDay) < firstDay;
};

/** The changes that take those records off the device. */
export const expiredChanges = context =>
  entities.flatMap(entity =>
    context.records
      .all(entity.name)
      .filter(isOlderThanWindow(entity, context))
      .map(({ id }) => ({ entity: entity.name, id, record: null })),
  );
