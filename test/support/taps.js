import { instantOf } from '@tidyround/domain/time/zone';
import { TODAY } from './server.js';

/** An instant by the clocks of Paris. */
export const at = (time, date = TODAY) => instantOf(date, time, 'Europe/Paris');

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
