import { editOrganization } from '@tidyround/domain/people/organizations';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { IconButton } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { IconCircle } from '../../Controls/Icon.js';
import { Column } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { FormSheet } from '../../Controls/Sheets/FormSheet.js';
import { Caption } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useMe, useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { selectSubjectCounts } from './selectors.js';
import { SUBJECTS } from './subjects.js';

const STAFF_SUBJECTS = ['people', 'teams'];
const WORK_SUBJECTS = ['sites', 'checklists', 'catalogue'];
const CALENDAR_SUBJECTS = ['closures', 'holidays'];
const COUNTED_SUBJECTS = [
  ...STAFF_SUBJECTS,
  ...WORK_SUBJECTS,
  ...CALENDAR_SUBJECTS,
  'deletions',
];

const OrganizationSheet = ({ organization, onClose }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    edit: editOrganization,
    record: organization,
    blank: { name: '' },
    draftName: null,
    savedMessage: t('admin.saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('admin.rename')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('fieldNames.name')}
        hint={t('admin.renameHint')}
      />
    </FormSheet>
  );
};

const Organization = () => {
  const { t } = useTranslation();
  const organization = useRecord('organizations', useMe().orgId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!organization) return null;
  return (
    <Card>
      <Row
        leading={<IconCircle icon="domain" size={48} />}
        title={organization.name}
        subtitle={t('admin.timeZone', {
          zone: organization.timeZone.replaceAll('_', ' '),
        })}
        action={
          <IconButton
            icon="pencil-outline"
            label={t('admin.rename')}
            onPress={() => setIsRenaming(true)}
          />
        }
      />
      {isRenaming && (
        <OrganizationSheet
          organization={organization}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
};

const Group = ({ title, rows }) => {
  const isWide = useIsWide();
  return (
    <Column gap={8} style={styles.group}>
      <Caption>{title}</Caption>
      <Column gap={10} style={isWide && styles.sideBySide}>
        {rows.map(row => (
          <Card key={row.title} style={isWide && styles.tile}>
            <Row {...row} />
          </Card>
        ))}
      </Column>
    </Column>
  );
};

export const AdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = useRecordSelector(selectSubjectCounts, COUNTED_SUBJECTS);

  const buildRow = name => {
    const { icon, list } = SUBJECTS[name];
    const count = counts[name];
    return {
      icon,
      title: t(`admin.${name}.title`),
      subtitle: t(`admin.${name}.summary`),
      aside: count > 0 && (
        <StatusChip
          label={format.number(count)}
          tone={name === 'deletions' ? 'warning' : 'brand'}
        />
      ),
      onPress: () => navigation.navigate(list),
    };
  };
  const payRows = [
    {
      icon: 'scale-balance',
      title: t('contracts.rules'),
      subtitle: t('contracts.rulesSummary'),
      onPress: () => navigation.navigate('PayRules'),
    },
    {
      icon: 'cash-multiple',
      title: t('contracts.margins'),
      subtitle: t('contracts.marginsSummary'),
      onPress: () => navigation.navigate('Margins'),
    },
  ];
  const clientReportsRow = {
    icon: 'folder-zip-outline',
    title: t('clientReports.title'),
    subtitle: t('clientReports.summary'),
    onPress: () => navigation.navigate('MonthReports'),
  };
  const importRow = {
    icon: 'file-upload-outline',
    title: t('imports.title'),
    subtitle: t('imports.summary'),
    onPress: () => navigation.navigate('Import', { kind: 'people' }),
  };
  const exportRow = {
    icon: 'database-export-outline',
    title: t('dataExport.title'),
    subtitle: t('dataExport.summary'),
    onPress: () => navigation.navigate('Export'),
  };

  return (
    <Screen title={t('menu.Admin')} isFullWidth>
      <Organization />
      <Group
        title={t('admin.groups.staff')}
        rows={STAFF_SUBJECTS.map(buildRow)}
      />
      <Group
        title={t('admin.groups.work')}
        rows={WORK_SUBJECTS.map(buildRow)}
      />
      <Group
        title={t('contracts.group')}
        rows={[...payRows, clientReportsRow]}
      />
      <Group
        title={t('admin.groups.calendar')}
        rows={CALENDAR_SUBJECTS.map(buildRow)}
      />
      <Group
        title={t('admin.groups.data')}
        rows={[importRow, exportRow, buildRow('deletions')]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: { paddingTop: 8 },
  // The padding leaves room for the two gaps between three tiles.
  sideBySide: { flexDirection: 'row', paddingEnd: 20 },
  tile: { width: '33.33%', justifyContent: 'center', minHeight: 88 },
});
