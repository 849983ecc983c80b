import { DATE_ORDERS, readingsOf } from '@tidyround/domain/imports/dates';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { Column } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Frame, Screen } from '../../../Controls/Screen/Screen.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { ActionCounts } from '../Controls/ActionChip.js';
import { ErrorList } from './ErrorList.js';
import { RowList } from './RowList.js';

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

const Summary = ({ job: { file, result, failure, choose }, children }) => {
  const { t } = useTranslation();
  const { rows } = result;
  return (
    <Column gap={10}>
      <Card>
        <Row
          icon="file-table-outline"
          title={file.name}
          subtitle={
            rows.length > 0 && t('imports.rowCount', { count: rows.length })
          }
          action={
            <IconButton
              icon="file-replace-outline"
              label={t('imports.chooseAnother')}
              onPress={choose}
            />
          }
        />
        {children}
      </Card>
      {failure && <Note tone="bad">{failure}</Note>}
      {['ignoredSheets', 'ignoredColumns']
        .filter(name => result[name].length > 0)
        .map(name => (
          <Note key={name} tone="warning">
            {t(`imports.${name}`, {
              names: result[name].join(', ').slice(0, 300),
            })}
          </Note>
        ))}
    </Column>
  );
};

export const Preview = ({ kind, job }) => {
  const { t } = useTranslation();
  const { rows, errors } = job.result;
  const title = t('imports.preview');

  const unsure = errors.find(({ code }) => code === 'ambiguous_date');
  if (unsure) {
    const { values } = rows.find(({ line }) => line === unsure.line);
    return (
      <Screen title={title}>
        <Summary job={job} />
        <DateQuestion text={values[unsure.column]} onAnswer={job.settleDates} />
      </Screen>
    );
  }

  const hasErrors = errors.length > 0;
  const count = hasErrors
    ? 0
    : rows.filter(({ action }) => action !== 'unchanged').length;
  const header = (
    <Column gap={10} style={{ paddingTop: 12 }}>
      <Summary job={job}>
        {rows.length > 0 && <ActionCounts rows={rows} />}
      </Summary>
      {hasErrors && <Note tone="bad">{t('imports.correct')}</Note>}
      {!hasErrors && count === 0 && (
        <Note>
          {t(rows.length > 0 ? 'imports.nothingNew' : 'fieldErrors.empty_file')}
        </Note>
      )}
    </Column>
  );
  const next =
    count > 0
      ? {
          icon: 'check',
          title: t('imports.commit', { count }),
          onPress: job.commit,
        }
      : {
          icon: 'file-upload-outline',
          title: t('imports.choose'),
          onPress: job.choose,
        };

  return (
    <Frame title={title} footer={<Button fill {...next} />}>
      {hasErrors ? (
        <ErrorList result={job.result} header={header} />
      ) : (
        <RowList kind={kind} rows={rows} header={header} />
      )}
    </Frame>
  );
};
