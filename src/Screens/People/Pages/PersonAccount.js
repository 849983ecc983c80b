import { pendingDeletionOf } from '@tidyround/domain/erasure/deletionRequests';
import { isManager } from '@tidyround/domain/people/roles';
import { findStaffNumberDuplicates } from '@tidyround/domain/people/staffNumbers';
import { joinList } from '@tidyround/domain/text/joinList';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Note } from '../../../Controls/Note.js';
import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { Facts } from '../../Admin/Controls/Facts.js';
import { MentionsLink } from '../../Admin/Erasure/MentionsLink.js';
import { AccountActions } from '../../Admin/People/AccountActions.js';
import { accountStatus } from '../../Admin/People/accounts.js';
import { useLastContact } from '../../Admin/People/useLastContact.js';
import { selectUserTeams } from '../../Admin/selectors.js';
import { WorkContractCard } from '../../Contracts/WorkContractCard.js';

export const PersonAccount = ({ user }) => {
  const { t } = useTranslation();
  const teams = useRecordSelector(selectUserTeams, user);
  const deletionRequest = useRecordSelector(pendingDeletionOf, user.id);
  const duplicates = useRecordSelector(findStaffNumberDuplicates, user);
  const formatLastContact = useLastContact();
  const me = useMe();

  return (
    <CardColumns>
      <CardColumn>
        <Section
          icon="card-account-details-outline"
          title={t('pages.tabs.account')}
          aside={<StatusChip {...accountStatus(t, user)} />}
        >
          <Facts
            facts={[
              [t('fieldNames.role'), user.role && t(`roles.${user.role}`)],
              [t('fieldNames.teamId'), joinList(teams.map(({ name }) => name))],
              [t('fieldNames.staffNumber'), user.staffNumber],
              [t('slips.login'), user.login],
              [t('fieldNames.phone'), user.phone],
              [t('fieldNames.email'), user.email],
              [
                t('common.language'),
                !user.erasedAt && LANGUAGE_NAMES[user.locale],
              ],
              [t('admin.people.lastContact'), formatLastContact(user)],
            ]}
          />
        </Section>
        <WorkContractCard user={user} />
      </CardColumn>
      <CardColumn>
        {deletionRequest && (
          <Note tone="warning">{t('admin.people.askedForDeletion')}</Note>
        )}
        {duplicates.map(({ id, displayName: name }) => (
          <Note key={id} tone="warning">
            {t('admin.people.sharesNumberWith', { name })}
          </Note>
        ))}
        {Boolean(user.erasedAt) && isManager(me) && <MentionsLink />}
        {user.erasedAt ? (
          <Note>{t('refusals.erased')}</Note>
        ) : (
          isManager(me) && <AccountActions user={user} />
        )}
      </CardColumn>
    </CardColumns>
  );
};
