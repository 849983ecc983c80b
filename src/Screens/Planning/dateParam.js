import { date } from '@tidyround/domain/records/fields';

/** The route's date, unless a typed address holds something else there. */
export const dateParam = route => date.safeParse(route.params?.date).data;
