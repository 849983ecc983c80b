import { getAddressedTeamIds } from '@tidyround/domain/announcements/announcements';
import { findRecipientIds } from '@tidyround/domain/announcements/recipients';
import { isManager } from '@tidyround/domain/people/roles';
import { joinList } from '@tidyround/domain/text/joinList';
import { byName } from '@tidyround/domain/text/sorting';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { useField } from '../../Controls/Forms/Field.js';
import { FormWarning } from '../../Controls/Forms/FormWarnings.js';
import { RecordField } from '../../Controls/Forms/PickerField.js';
import { SiteField } from '../../Controls/Forms/PlaceFields.js';
import { Text } from '../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';

const MAX_NAMED_COUNT = 12;

const selectRecipientNames = (records, author, { teamId, ...fields }) => {
  const teamIds = getAddressedTeamIds(records, author, teamId);
  const users = findRecipientIds(records, {
    ...fields,
    teamIds,
    authorId: author.id,
  })
    .map(id => records.get('users', id))
    .filter(user => user?.active && user.role);
  return byName(users).map(({ displayName }) => displayName);
};

/** The form's `teamId`, among `teams`, and its `siteId`, with the people whom they address. */
export const RecipientFields = ({ teams }) => {
  const { t } = useTranslation();
  const me = useMe();
  const today = useToday();
  const teamField = useField('teamId');
  const siteId = useField('siteId').value;
  const names = useRecordSelector(selectRecipientNames, me, {
    siteId,
    teamId: teamField.value,
    firstDay: today,
    until: useField('until').value ?? today,
  });

  // Only a manager may leave both empty.
  const handleSitePicked = pickedId => {
    if (!pickedId && !teamField.value && !isManager(me))
      teamField.onChange(teams[0]?.id ?? null);
  };

  return (
    <Section
      icon="account-multiple-outline"
      title={t('announcements.recipients')}
      aside={t('announcements.personCount', { count: names.length })}
    >
      <RecordField
        name="teamId"
        label={t('fieldNames.teamId')}
        records={teams}
        noneTitle={
          isManager(me)
            ? t('announcements.everyone')
            : siteId && t('announcements.ownAgents')
        }
      />
      <SiteField
        icon={null}
        noneTitle={t('announcements.anySite')}
        onPicked={handleSitePicked}
      />
      {names.length === 0 && (
        <FormWarning text={t('announcements.noRecipientsHint')} />
      )}
      {names.length > 0 && names.length <= MAX_NAMED_COUNT && (
        <Text variant="secondary">{joinList(names)}</Text>
      )}
    </Section>
  );
};
