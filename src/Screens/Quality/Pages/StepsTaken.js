import { useNavigation } from '@react-navigation/native';
import { sortBy } from '@tidyround/domain/text/sorting';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useCallback } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useWhere } from '../../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';
import { AppointmentLink } from '../../Appointments/Items/AppointmentLink.js';
import { InterventionStatus } from '../../Interventions/Controls/InterventionStatus.js';
import { CheckLink } from '../Items/CheckLink.js';

const inOrder = records => sortBy(records, ({ createdAt }) => createdAt);

/** The rework, appointments and re-checks that are linked to a check, and where each stands. */
export const StepsTaken = ({ check: { id: checkId, recheckOf } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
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
      {inOrder(rework).map(({ id, date, status }) => (
        <Row
          key={id}
          icon="broom"
          title={t('quality.rework')}
          subtitle={capitalise(format.day(date))}
          status={<InterventionStatus status={status} />}
          onPress={() => navigation.push('Intervention', { id })}
        />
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
