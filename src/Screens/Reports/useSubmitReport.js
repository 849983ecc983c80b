import { buildStepWrite } from '@tidyround/domain/interventions/steps';
import { useUserSession } from '../../Context/Engine.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { selectRecords } from '../../Redux/selectors.js';
import { selectCanCancelVisit, selectVisitWork } from './selectors.js';

/** Returns a form's `submitCommand`, which also cancels the report's visit if `cancelsVisit` is set. */
export const useSubmitReport = () => {
  const { store, submitAll } = useUserSession();
  const context = useRuleContext();

  return async (command, { cancelsVisit, ...report }, options) => {
    const records = selectRecords(store.getState());
    const work = selectVisitWork(records, report.visit, context.timeZone);
    // A visit that left the user's plan would be refused. Its site still says where.
    const steps = [
      [command, report.visit && !work ? { ...report, visit: null } : report],
    ];
    if (cancelsVisit && selectCanCancelVisit(records, report.visit, context)) {
      const fields = { cancelReason: report.title };
      steps.push(buildStepWrite(work, 'cancelled', context, fields));
    }
    const [reportId] = await submitAll(steps, options);
    return reportId;
  };
};
