import { addMinutes } from '@tidyround/domain/time/dates';

// Each is a title, a text, its pictures, and the kind of sector that it fits.
const FINDINGS = [
  [
    'Leak under the sink',
    'Water in the cupboard. I closed the valve and put a bucket under the pipe.',
    ['leak', 'floor'],
    /kitchen|canteen|washroom|changing/i,
  ],
  [
    'Broken blind',
    'The cord has snapped on the window nearest the door. I left it lowered.',
    ['blind'],
    /office|room/i,
  ],
  [
    'Coffee stain on the carpet',
    'I treated it twice. It is lighter, but needs the extraction machine.',
    ['carpet', 'desk'],
    /office|reading|meeting/i,
  ],
  [
    'Floor stripped and polished',
    'Two coats, dry before I left. The signs are back in the cupboard.',
    ['floor'],
    /hall|lobby|reception|gym/i,
  ],
  [
    'Bins overflowing',
    'There was an event last night. I took out 9 extra bags.',
    ['bins', 'floor'],
    /./,
  ],
  [
    'Low supplies',
    'One roll of bin bags and half a can of floor cleaner are left.',
    ['supplies'],
    /./,
  ],
  [
    'Taps descaled',
    'All basins are done. The second tap from the door still drips.',
    ['washroom', 'leak', 'floor'],
    /washroom|changing/i,
  ],
  [
    'Glass doors cleaned',
    'The tape marks are gone from both doors.',
    ['glass', 'floor'],
    /hall|lobby|reception|entrance/i,
  ],
  [
    'Side door found unlocked',
    'It was open when I arrived. I locked it and told the front desk.',
    [],
    /./,
  ],
];

const VISITS_PER_REPORT = 24;
const REPORTS_BY_DEMO_AGENT = 5;

const pickWork = (interventions, { awa }) => {
  const done = interventions.filter(
    ({ status, startedAt }) => status === 'done' && startedAt,
  );
  const hers = done
    .filter(({ agentIds }) => agentIds[0] === awa.id)
    .slice(-REPORTS_BY_DEMO_AGENT);
  return done.filter(
    (work, index) => index % VISITS_PER_REPORT === 0 || hers.includes(work),
  );
};

export const addReports = async demo => {
  const { people, interventions, create, list, withPictures } = demo;
  const sectors = await list(people.elise, 'sectors');
  const findings = [...FINDINGS];

  for (const work of pickWork(interventions, people)) {
    const author = Object.values(people).find(
      ({ id }) => id === work.agentIds[0],
    );
    const sector = sectors.find(({ id }) => id === work.sectorId);
    // The one that is used goes to the back, so that neighbours differ.
    const next = findings.findIndex(finding =>
      finding.at(-1).test(sector.name),
    );
    findings.push(...findings.splice(next, 1));

    const [title, body, scenes] = findings.at(-1);
    await withPictures(author, 'report', scenes, photoIds =>
      create(author, addMinutes(work.endedAt, -5), 'reports', {
        title,
        body,
        photoIds,
        interventionId: work.id,
      }),
    );
  }
};
