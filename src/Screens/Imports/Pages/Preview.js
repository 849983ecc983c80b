import { DATE_ORDERS, readingsOf } from '@tidyround/domain/imports/dates';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { joinList } from '@tidyround/domain/text/joinList';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { Column } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Frame } from '../../../Controls/Screen/Screen.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { LostSlips } from '../../Admin/People/LostSlips.js';
import { AccessChanges } from '../Controls/AccessChanges.js';
import { ActionCounts } from '../Controls/ActionChip.js';
import { ColumnMapping } from '../Controls/ColumnMapping.js';
import { FileOptions } from '../Controls/FileOptions.js';
import { ErrorList } from './ErrorList.js';
import { RowList } from './RowList.js';

const MAPPING_CODES = ['missing_column', 'column_twice'];
const SAVED_ACTIONS = ['create', 'update'];

// The other errors are answered above the list.
const isRowError = ({ code }) =>
  ![...MAPPING_CODES, 'ambiguous_date'].includes(code);

const DateQuestion = ({ text, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const readings = readingsOf(text);
  return (
    <Section icon="calendar-question" title={t('imports.whichDate', { text })}>
      <Text variant="secondary">{t('imports.whichDateHint')}</Text>
      {DATE_ORDERS.filter(order => readings[order]).map(order => (
        <Button
          key={order}
          kind="outline"
          title={format.date(readings[order], 'full')}
          onPress={() => onAnswer(order)}
        />
      ))}
    </Section>
  );
};

const FileCard = ({ job }) => {
  const { t } = useTranslation();
  const { rows, ignoredSheets } = job.result;
  return (
    <Card>
      <Row
        icon="file-table-outline"
        title={job.file.name}
        subtitle={
          rows.length > 0 && t('imports.rowCount', { count: rows.length })
        }
        action={
          <IconButton
            icon="file-replace-outline"
            label={t('imports.chooseAnother')}
            onPress={job.choose}
          />
        }
      />
      {rows.length > 0 && <ActionCounts rows={rows} />}
      <FileOptions job={job} />
      {ignoredSheets.length > 0 && (
        <Text variant="secondary" tone="warning" numberOfLines={3}>
          {t('imports.ignoredSheets', { names: joinList(ignoredSheets) })}
        </Text>
      )}
    </Card>
  );
};

/** What the manager must do before a file with errors can be saved. */
const ErrorNotice = ({
  job: {
    result: { rows, errors },
    settleDates,
  },
}) => {
  const { t } = useTranslation();
  const ambiguousDate = errors.find(({ code }) => code === 'ambiguous_date');
  if (ambiguousDate) {
    const { values } = rows.find(({ line }) => line === ambiguousDate.line);
    return (
      <DateQuestion
        text={values[ambiguousDate.column]}
        onAnswer={settleDates}
      />
    );
  }
  const [{ code }] = errors;
  if (!MAPPING_CODES.includes(code))
    return <Note tone="bad">{t('imports.correct')}</Note>;
  const names = joinList(
    errors
      .filter(error => error.code === code)
      .map(({ column }) => headingOf(t, column)),
  );
  return (
    <Note tone="bad">{t(`imports.mappingProblems.${code}`, { names })}</Note>
  );
};

export const Preview = ({ kind, job }) => {
  const { t } = useTranslation();
  const { rows, errors } = job.result;
  const [showsColumns, setShowsColumns] = useState(false);
  const hasErrors = errors.length > 0;
  const needsMapping = errors.some(({ code }) => MAPPING_CODES.includes(code));
  // It stays open afterwards, for the optional columns.
  if (needsMapping && !showsColumns) setShowsColumns(true);
  const count = hasErrors
    ? 0
    : rows.filter(({ action }) => SAVED_ACTIONS.includes(action)).length;

  const header = (
    <Column gap={10} style={{ paddingTop: 12 }}>
      <FileCard job={job} />
      {job.failure && <Note tone="bad">{job.failure}</Note>}
      {hasErrors && <ErrorNotice job={job} />}
      {!hasErrors && count === 0 && (
        <>
          <Note>
            {t(
              rows.length > 0 ? 'imports.nothingNew' : 'fieldErrors.empty_file',
            )}
          </Note>
          <LostSlips userIds={rows.map(row => row.invitedId)} />
        </>
      )}
      <ColumnMapping
        kind={kind}
        job={job}
        isOpen={showsColumns}
        onToggle={needsMapping ? null : () => setShowsColumns(!showsColumns)}
      />
      {!hasErrors && <AccessChanges rows={rows} />}
    </Column>
  );
  const mainAction =
    count > 0
      ? {
          icon: 'check',
          title: t('imports.commit', { count }),
          disabled: job.isRefreshing,
          onPress: job.commit,
        }
      : {
          icon: 'file-upload-outline',
          title: t('imports.choose'),
          onPress: job.choose,
        };
  const listProps = { rows, header, onToggle: job.toggleRow };

  return (
    <Frame
      title={t('imports.preview')}
      footer={<Button fill {...mainAction} />}
    >
      {hasErrors ? (
        <ErrorList errors={errors.filter(isRowError)} {...listProps} />
      ) : (
        <RowList kind={kind} {...listProps} />
      )}
    </Frame>
  );
};
