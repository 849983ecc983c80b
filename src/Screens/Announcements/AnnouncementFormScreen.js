import {
  ANNOUNCEMENT_LENGTH,
  createAnnouncement,
} from '@tidyround/domain/announcements/announcements';
import { isManager } from '@tidyround/domain/people/roles';
import { byName } from '@tidyround/domain/text/sorting';
import { addDays } from '@tidyround/domain/time/dates';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { useLedTeams } from '../../Hooks/useLedTeams.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe } from '../../Hooks/useRecords.js';
import { RecipientFields } from './RecipientFields.js';

const DEFAULT_DAY_COUNT = 7;

export const AnnouncementFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const teams = byName(useLedTeams()).filter(({ active }) => active);
  const siteId = route.params?.siteId ?? null;
  const needsTeam = !siteId && !isManager(me);
  const form = useRecordForm({
    create: createAnnouncement,
    blank: {
      text: '',
      siteId,
      teamId: needsTeam ? (teams[0]?.id ?? null) : null,
      until: addDays(useToday(), DEFAULT_DAY_COUNT),
      photoId: null,
    },
    draftName: siteId ?? 'new',
    savedMessage: t('announcements.saved'),
  });
  return (
    <FormScreen
      form={form}
      title={t('announcements.new')}
      saveTitle={t('announcements.announce')}
    >
      <TextField
        name="text"
        icon="bullhorn-outline"
        label={t('announcements.message')}
        hint={t('announcements.messageHint')}
        limit={ANNOUNCEMENT_LENGTH}
        isRequired
        multiline
      />
      <RecipientFields teams={teams} />
      <DateField
        name="until"
        icon="calendar-outline"
        label={t('fieldNames.lastDay')}
        isRequired
      />
      <PhotoField name="photoId" />
    </FormScreen>
  );
};
