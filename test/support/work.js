import { timeAt } from '@tidyround/domain/time/zone';
import { createCompany } from './company.js';
import { test as base } from './fixtures.js';
import { at } from './taps.js';

/** `test`, in the evening: the day's taps reach the server with their own times. */
export const test = base.extend({
  company: async ({ server }, provide) => {
    server.clock.set(at('22:00'));
    await provide(await createCompany(server));
  },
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
