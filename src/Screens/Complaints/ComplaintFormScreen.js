import { COMPLAINANT_LENGTH } from '@tidyround/domain/requests/complaints';
import { createRequest } from '@tidyround/domain/requests/filing';
import { amendRequest } from '@tidyround/domain/requests/processing';
import {
  DESCRIPTION_LENGTH,
  SUBJECT_LENGTH,
} from '@tidyround/domain/requests/requests';
import { addDays } from '@tidyround/domain/time/dates';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { SiteField } from '../../Controls/Forms/PlaceFields.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe } from '../../Hooks/useRecords.js';

const DEFAULT_DAYS_TO_FIX = 2;

/** Logs a complaint. With a `record`, it corrects one, or makes that incident one. */
const ComplaintForm = ({ record, route: { params = {} }, navigation }) => {
  const { t } = useTranslation();
  const today = useToday();
  const me = useMe();
  const form = useRecordForm({
    create: createRequest,
    edit: amendRequest,
    record,
    blank: {
      siteId: params.siteId ?? null,
      complainant: '',
      dueOn: addDays(today, DEFAULT_DAYS_TO_FIX),
      subject: '',
      description: '',
      photoId: null,
      ...(!record && { type: 'incident' }),
    },
    draftName: `complaint_${record?.id ?? 'new'}`,
    savedMessage: t('complaints.saved'),
    onSaved: record ? undefined : id => navigation.replace('Request', { id }),
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'requests.types.complaint' : 'complaints.new')}
      saveTitle={t('complaints.save')}
    >
      <SiteField isRequired />
      <TextField
        name="subject"
        icon="format-title"
        label={t('fieldNames.subject')}
        limit={SUBJECT_LENGTH}
        isRequired
      />
      <TextField
        name="complainant"
        icon="account-alert-outline"
        label={t('fieldNames.complainant')}
        placeholder={t('complaints.complainantHint')}
        limit={COMPLAINANT_LENGTH}
        isRequired
      />
      <DateField
        name="dueOn"
        icon="calendar-outline"
        label={t('fieldNames.dueOn')}
        isClearable={Boolean(record)}
      />
      <TextField
        name="description"
        icon="text"
        label={t('fieldNames.description')}
        limit={DESCRIPTION_LENGTH}
        multiline
      />
      {(!record || record.authorId === me.id) && <PhotoField name="photoId" />}
    </FormScreen>
  );
};

export const ComplaintFormScreen = withRecord(
  'requests',
  'requests.types.complaint',
  ComplaintForm,
);
