import { randomUUID } from 'node:crypto';
import { clientFor } from '../../support/client.js';

/** The test server's date. Its clock is frozen at 07:50 Europe/Paris. */
const TODAY = '2027-03-04';

/** Creates the fixture of test/support/company.js in the server process. */
export const createCompany = async () => {
  const response = await fetch(process.env.FIXTURE_SERVER_URL);
  const company = await response.json();
  for (const [name, { tokens, ...user }] of Object.entries(company)) {
    if (tokens) company[name] = clientFor(company, { user, ...tokens });
  }
  return company;
};

/** Assigns the agent today from 14:00 to 16:00. */
export const createAssignment = ({ supervisor, agent, site, sector }) =>
  supervisor.create('assignments', {
    siteId: site.id,
    sectorId: sector.id,
    agentIds: [agent.id],
    date: TODAY,
    start: '14:00',
    end: '16:00',
  });

/** Schedules the agent today at 18:00 local time. */
export const createAppointment = ({ supervisor, agent }) =>
  supervisor.create('appointments', {
    agentId: agent.id,
    at: `${TODAY}T17:00:00.000Z`,
    type: 'review',
  });

export const createCheck = ({ supervisor, agent, place }) =>
  supervisor.create('quality-checks', {
    ...place,
    agentId: agent.id,
    date: TODAY,
    items: [{ label: 'Floors', rating: 2 }],
  });

export const createOrder = async ({ manager, agent, site }) => {
  const item = await manager.create('catalogue-items', {
    name: 'Mop',
    unit: 'piece',
  });
  return agent.create('orders', {
    siteId: site.id,
    lines: [{ itemId: item.id, qty: 2 }],
  });
};

/** Creates one record per route that takes parameters, keyed by route name. */
export const createRouteRecords = async company => {
  const { supervisor, agent, site } = company;
  const assignment = await createAssignment(company);
  const intervention = await agent.create('interventions', {
    assignmentId: assignment.id,
    date: TODAY,
  });

  return {
    Visit: assignment,
    Intervention: intervention,
    CompleteRework: intervention,
    Scan: intervention,
    Person: agent,
    PersonMonth: agent,
    Handover: { userId: agent.id },
    UnavailabilityForm: { userId: agent.id },
    Site: site,
    ClientReport: site,
    SiteSetup: site,
    InstructionsForm: site,
    Instructions: await supervisor.create('site-instructions', {
      siteId: site.id,
      text: 'Side door, code 4821',
      translations: [{ language: 'fr', text: 'Porte latérale, code 4821' }],
    }),
    Announcement: await supervisor.create('announcements', {
      siteId: site.id,
      text: 'The lift is out of order.',
      until: TODAY,
    }),
    Report: await agent.create('reports', {
      title: 'Leak',
      interventionId: intervention.id,
      photoIds: [randomUUID()],
    }),
    Check: await createCheck(company),
    Order: await createOrder(company),
    Request: await agent.create('requests', {
      type: 'other',
      subject: 'A new badge',
    }),
    Appointment: await createAppointment(company),
  };
};
