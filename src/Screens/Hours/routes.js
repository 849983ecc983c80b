import { isLead } from '@tidyround/domain/people/roles';
import { HoursScreen } from './HoursScreen.js';
import { ReviewScreen } from './ReviewScreen.js';

export const hoursRoutes = [
  { name: 'Hours', path: 'hours', getComponent: () => HoursScreen },
  {
    name: 'HoursReview',
    path: 'hours/review',
    getComponent: () => ReviewScreen,
    isFor: isLead,
  },
];
