import { isLead, supervisorIdOf } from '@tidyround/domain/people/roles';
import { isUnavailable } from '@tidyround/domain/planning/attendance';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Section } from '../../../Controls/Card.js';
import { Divider } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { CallButton } from '../Controls/links.js';
import { useLastContacts } from '../useLastContacts.js';

const Person = ({ user, ...row }) => (
  <Row
    leading={<Avatar name={user.displayName} size={38} />}
    title={user.displayName}
    action={user.id !== useMe().id && <CallButton user={user} />}
    {...row}
  />
);

/** Who is expected, and for an agent the supervisor to call. */
export const Crew = ({ visit }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const me = useMe();
  const lastContactOf = useLastContacts([visit]);
  const crew = visit.assignment.agentIds
    .map(id => records.get('users', id))
    .filter(Boolean);
  const supervisor =
    !isLead(me) && records.get('users', supervisorIdOf(records, me));

  const standingOf = ({ id, active, phone }) => {
    if (isUnavailable(records, id, visit.date)) {
      const subtitle = t(active ? 'planning.absent' : 'planning.disabled');
      return { subtitle, subtitleTone: 'warning' };
    }
    if (id === me.id) return { subtitle: t('planning.you') };
    const contact = visit.state === 'no_start' && lastContactOf([id]);
    return contact
      ? { subtitle: contact, subtitleTone: 'bad' }
      : { subtitle: phone };
  };

  return (
    <Section icon="account-multiple-outline" title={t('fieldNames.agentIds')}>
      {crew.map(user => (
        <Person key={user.id} user={user} {...standingOf(user)} />
      ))}
      {supervisor && !crew.includes(supervisor) && (
        <>
          <Divider />
          <Person user={supervisor} subtitle={t('roles.supervisor')} />
        </>
      )}
    </Section>
  );
};
