import { isLead } from '@tidyround/domain/people/roles';
import { MonthReviewScreen } from './MonthReviewScreen.js';
import { PersonMonthScreen } from './PersonMonthScreen.js';

export const payrollRoutes = [
  {
    name: 'MonthReview',
    path: 'hours/month/review',
    getComponent: () => MonthReviewScreen,
    isFor: isLead,
  },
  {
    name: 'PersonMonth',
    path: 'hours/month/people/:id',
    getComponent: () => PersonMonthScreen,
    isFor: isLead,
  },
];
