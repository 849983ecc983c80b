import { getStartTime } from '@tidyround/domain/interventions/clock';
import { getUserWorkTime } from '@tidyround/domain/interventions/workTimes';
import { getInactiveReason } from '@tidyround/domain/people/inactivePeriods';
import { hasLeftBy } from '@tidyround/domain/people/leaving';
import { findSupervisor, isLead } from '@tidyround/domain/people/roles';
import { isClosedState } from '@tidyround/domain/planning/closedDays';
import { getVisibleAttendance } from '@tidyround/domain/planning/visitState';
import { visitTimes } from '@tidyround/domain/planning/visits';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Divider } from '../../../Controls/Layout.js';
import { PersonRow } from '../../../Controls/PersonRow.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { CoverAnswerRow } from '../../Requests/Cover/CoverAnswerRow.js';
import { OffersSheet } from '../../Requests/Cover/OffersSheet.js';
import { selectCoverAnswers } from '../../Requests/Cover/selectors.js';
import { CallButton } from '../Controls/links.js';
import { useLastContacts } from '../useLastContacts.js';

const selectStatesByUserId = (records, visit, context) =>
  Object.fromEntries(
    getVisibleAttendance(visit, { ...context, records }).map(
      ({ userId, state }) => [userId, state],
    ),
  );

const selectStartTime = (records, visit, userId) =>
  getStartTime(getUserWorkTime(records, visit, userId));

const selectSupervisor = (records, user) =>
  isLead(user) ? undefined : findSupervisor(records, user);

const ContactRow = ({ user, ...rowProps }) => (
  <PersonRow
    userId={user.id}
    action={user.id !== useMe().id && <CallButton user={user} />}
    {...rowProps}
  />
);

const ReplaceButton = ({ visit, user }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        icon="account-switch-outline"
        title={
          user
            ? t('planning.replace', { name: user.displayName })
            : t('cover.giveTo')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OffersSheet
          absentee={user}
          visits={[visit]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const CrewMember = ({ visit, userId, state, answer, formatLastContact }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { timeZone } = useRuleContext();
  const user = useRecord('users', userId);
  const startedAt = useRecordSelector(selectStartTime, visit, userId);
  if (!user) return null;
  const problem = visit.problems.find(entry => entry.userId === userId);

  if (answer && state === 'planned')
    return <CoverAnswerRow userId={userId} status={answer} />;

  const describeAttendance = () => {
    if (startedAt) {
      const subtitle = t('planning.started', { when: format.time(startedAt) });
      return { subtitle, subtitleTone: 'good' };
    }
    if (hasLeftBy(user, visit.date)) {
      const day = format.date(user.lastDay, 'weekdayShort');
      return {
        subtitle: t('availability.lastDay', { day }),
        subtitleTone: 'warning',
      };
    }
    if (state === 'absent' || state === 'to_cover') {
      const { startsAt } = visitTimes(visit, timeZone);
      const isDisabled =
        !user.active || getInactiveReason(user, visit.date, startsAt);
      const subtitle = t(isDisabled ? 'planning.disabled' : 'planning.absent');
      return { subtitle, subtitleTone: 'warning' };
    }
    if (problem) {
      const lines = [
        t(`planning.states.${problem.state}`),
        answer && t(`coverRequests.statuses.${answer}`),
        formatLastContact(problem),
      ];
      return {
        subtitle: lines.filter(Boolean).join('\n'),
        subtitleTone: 'bad',
      };
    }
    return { subtitle: userId === me.id ? t('planning.you') : user.phone };
  };

  return (
    <>
      <ContactRow user={user} {...describeAttendance()} />
      {problem && isLead(me) && <ReplaceButton visit={visit} user={user} />}
    </>
  );
};

/** Each crew member's attendance, and for an agent the supervisor to call. */
export const Crew = ({ visit }) => {
  const { t } = useTranslation();
  const context = useRuleContext();
  const states = useRecordSelector(selectStatesByUserId, visit, context);
  const supervisor = useRecordSelector(selectSupervisor, context.actor);
  const formatLastContact = useLastContacts([visit]);
  const answers = useRecordSelector(selectCoverAnswers, visit.assignment);
  const declinerIds = Object.keys(answers).filter(
    userId => answers[userId] === 'declined',
  );
  const { agentIds } = visit.assignment;
  const isVacant = agentIds.length === 0;

  return (
    <Section icon="account-multiple-outline" title={t('fieldNames.agentIds')}>
      {agentIds.map(userId => (
        <CrewMember
          key={userId}
          visit={visit}
          userId={userId}
          state={states[userId]}
          answer={answers[userId]}
          formatLastContact={formatLastContact}
        />
      ))}
      {isVacant && <Text tone="muted">{t('repeats.nobodyYet')}</Text>}
      {isVacant &&
        visit.state !== 'cancelled' &&
        !isClosedState(visit.state) && <ReplaceButton visit={visit} />}
      {declinerIds.map(userId => (
        <CoverAnswerRow key={userId} userId={userId} status="declined" />
      ))}
      {supervisor && !agentIds.includes(supervisor.id) && (
        <>
          <Divider />
          <ContactRow user={supervisor} subtitle={t('roles.supervisor')} />
        </>
      )}
    </Section>
  );
};
