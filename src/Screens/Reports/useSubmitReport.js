import { buildStepWrite } from '@tidyround/domain/interventions/steps';
import { useUserSession } from '../../Context/Engine.js';
import { selectRecords } from '../../Redux/selectors.js';
import { useWorkContext } from '../Interventions/useWorkContext.js';
import { selectCanCancelVisit, selectVisitWork } from './selectors.js';

/** Returns a form's `submitCommand`, which also cancels the report's visit if `cancelsVisit` is set. */
export const useSubmitReport = () => {
  const { store, account, submit } = useUserSession();
  const context = useWorkContext();

  return async (command, { cancelsVisit, ...report }, options) => {
    const id = await submit(command, report, options);
    const records = selectRecords(store.getState());
    if (cancelsVisit && selectCanCancelVisit(records, report.visit, context)) {
      const work = selectVisitWork(records, report.visit, account.timeZone);
      const fields = { cancelReason: report.title };
      await submit(...buildStepWrite(work, 'cancelled', context, fields));
    }
    return id;
  };
};
