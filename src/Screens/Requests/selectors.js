import { createSelector } from '@reduxjs/toolkit';
import { requestAwaits } from '@tidyround/domain/requests/processing';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

/** How many requests this user has to process. */
export const selectRequestCount = createSelector(
  selectRecords,
  selectMe,
  (records, me) =>
    records
      .all('requests')
      .filter(request => requestAwaits(records, me, request)).length,
);
