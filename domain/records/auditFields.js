/** Sets `orgId`, `createdAt`, `updatedAt` and `updatedBy` on the records that `outcome` saves. */
export const addAuditFields = (outcome, { records, actor, time }) => {
  const save = {};
  for (const [entity, savedRecords] of Object.entries(outcome.save ?? {})) {
    save[entity] = savedRecords.map(record => {
      const previous = records.get(entity, record.id);
      return {
        ...record,
        orgId: actor.orgId,
        createdAt: previous?.createdAt ?? time,
        updatedAt: previous?.updatedAt > time ? previous.updatedAt : time,
        updatedBy: actor.id,
      };
    });
  }
  return { ...outcome, save };
};
