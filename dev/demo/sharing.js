const SHARED_REPORT_TITLES = [
  'Floor stripped and polished',
  'Taps descaled',
  'Glass doors cleaned',
];

const MIN_SHARED_SCORE = 80;

const SHARING_RULES = {
  reports: ({ title }) => SHARED_REPORT_TITLES.includes(title),
  'quality-checks': ({ score, voided }) => score >= MIN_SHARED_SCORE && !voided,
};

export const shareWithClients = async ({ context, callerOf, edit, people }) => {
  for (const [entity, shouldShare] of Object.entries(SHARING_RULES)) {
    const records = await context.store.read(
      callerOf(people.elise),
      ({ findRecords }) => findRecords(entity, {}),
    );
    for (const { id, updatedAt } of records.filter(shouldShare)) {
      await edit(people.elise, updatedAt, entity, id, {
        sharedWithClient: true,
      });
    }
  }
};
