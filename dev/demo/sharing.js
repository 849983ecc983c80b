import { drawLogo } from './pictures.js';

const SHARED_REPORT_TITLES = [
  'Floor stripped and polished',
  'Taps descaled',
  'Glass doors cleaned',
  'After the rework',
];

const MIN_SHARED_SCORE = 80;

const SHARING_RULES = {
  reports: ({ title }) => SHARED_REPORT_TITLES.includes(title),
  'quality-checks': ({ score, voided }) => score >= MIN_SHARED_SCORE && !voided,
  requests: ({ complainant, status }) => complainant && status === 'resolved',
};

/** Sets the company's logo, and shares the records that SHARING_RULES select. */
export const shareWithClients = async demo => {
  const { context, callerOf, edit, list } = demo;
  const { elise } = demo.people;
  const logo = await drawLogo();
  await context.store.transact(callerOf(elise), ({ db }) =>
    db.query('insert into logos (org_id, jpeg) values ($1, $2)', [
      elise.orgId,
      logo,
    ]),
  );

  for (const [entity, shouldShare] of Object.entries(SHARING_RULES)) {
    const records = await list(elise, entity);
    for (const { id, updatedAt } of records.filter(shouldShare)) {
      await edit(elise, updatedAt, entity, id, { sharedWithClient: true });
    }
  }
};
