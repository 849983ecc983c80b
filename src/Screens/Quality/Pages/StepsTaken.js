import { sortBy } from '@tidyround/domain/text/sorting';
import { useCallback } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { useRecord, useWhere } from '../../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';
import { AppointmentLink } from '../../Appointments/Items/AppointmentLink.js';
import { ReworkRow } from '../../Rework/ReworkRow.js';
import { CheckLink } from '../Items/CheckLink.js';

const inOrder = records => sortBy(records, ({ createdAt }) => createdAt);

/** The rework, appointments and re-checks that are linked to a check, and where each stands. */
export const StepsTaken = ({ check: { id: checkId, recheckOf } }) => {
  const { t } = useTranslation();
  const { history } = useUserSession();
  const earlier = useRecord('quality-checks', recheckOf);
  const rework = useWhere('interventions', { checkId });
  const appointments = useWhere('appointments', { checkId });
  const rechecks = useWhere('quality-checks', { recheckOf: checkId });

  // A manager's device drops finished work sooner than it drops checks.
  useRemoteQuery(
    useCallback(
      () => history.fetchList('interventions', { checkId }),
      [history, checkId],
    ),
  );
  if (![earlier, ...rework, ...appointments, ...rechecks].some(Boolean)) {
    return null;
  }

  return (
    <Section icon="link-variant" title={t('fieldNames.followUp')}>
      {earlier && <CheckLink check={earlier} title={t('quality.original')} />}
      {inOrder(rework).map(work => (
        <ReworkRow key={work.id} rework={work} />
      ))}
      {inOrder(appointments).map(appointment => (
        <AppointmentLink key={appointment.id} appointment={appointment} />
      ))}
      {inOrder(rechecks).map(recheck => (
        <CheckLink
          key={recheck.id}
          check={recheck}
          title={t('quality.recheck')}
        />
      ))}
    </Section>
  );
};
