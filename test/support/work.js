import { instantOf, timeAt } from '@tidyround/domain/time/zone';
import { createCompany } from './company.js';
import { test as base } from './fixtures.js';
import { TODAY } from './server.js';

/** An instant by the clocks of Paris. */
export const at = (time, date = TODAY) => instantOf(date, time, 'Europe/Paris');

/** `test`, in the evening: the day's taps reach the server with their own times. */
export const test = base.extend({
  company: async ({ server }, provide) => {
    server.clock.set(at('22:00'));
    await provide(await createCompany(server));
  },
});

/** One person's taps on an intervention. Each gives the server's answer. */
export const tapsOn = (person, id) => {
  const move = status => (time, fields) =>
    person.patch(`/interventions/${id}`, {
      status,
      updatedAt: at(time),
      ...fields,
    });
  return {
    id,
    pause: move('paused'),
    resume: move('in_progress'),
    complete: move('done'),
    cancel: time => move('cancelled')(time, { cancelReason: 'No access' }),
  };
};

/** The same for a visit, with its start. */
export const tapsOnVisit = (person, assignment, date = TODAY) => ({
  ...tapsOn(person, `${assignment.seriesId}_${date}`),
  start: (time, day = date) =>
    person.post('/interventions', {
      assignmentId: assignment.id,
      date,
      updatedAt: at(time, day),
    }),
});

/** A person's only work time, with its events spelt as "start 08:00". */
export const timeOf = async person => {
  const times = await person.list('work-times');
  const { events, flags } = times.find(({ userId }) => userId === person.id);
  const spelt = event => `${event.type} ${timeAt(event.at, 'Europe/Paris')}`;
  return { events: events.map(spelt), flags };
};

export const workNoticesOf = async person =>
  (await person.list('notifications'))
    .filter(({ category }) => category === 'intervention')
    .map(({ title, body }) => `${title}: ${body}`);
