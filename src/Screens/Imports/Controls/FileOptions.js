import { ENCODING_NAMES } from '@tidyround/domain/imports/options';
import { useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Divider } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { DateSheet } from '../../Planning/Controls/DateSheet.js';

const CONTRACT_COLUMNS = [
  'contractHours',
  'soldHours',
  'monthlyPrice',
  'hourlyCost',
];

const changesSeries = ({ values, replaces }) => values.date && replaces;

const startsContract = ({ action, values }) =>
  ['create', 'update'].includes(action) &&
  CONTRACT_COLUMNS.some(column => column in values);

const OptionRow = ({ subtitle, Picker = PickerSheet, ...picker }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Divider />
      <Row
        title={picker.title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Picker {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
};

/** The sheet, text encoding and effective date, each where the file has a use for it. */
export const FileOptions = ({ job }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { sheet, sheets, encoding, rows } = job.result;
  const { applyFrom = today } = job.options;
  const hasDatedChange = rows.some(changesSeries) || rows.some(startsContract);

  return (
    <>
      {sheets.length > 1 && (
        <OptionRow
          title={t('imports.sheet')}
          subtitle={sheet}
          options={sheets.map(name => ({ value: name, title: name }))}
          value={sheet}
          onChange={job.changeSheet}
        />
      )}
      {encoding && (
        <OptionRow
          title={t('imports.encoding')}
          subtitle={joinLabels(
            ENCODING_NAMES[encoding],
            t('imports.encodingHint'),
          )}
          options={Object.entries(ENCODING_NAMES).map(([value, title]) => ({
            value,
            title,
          }))}
          value={encoding}
          onChange={value => job.changeOptions({ encoding: value })}
        />
      )}
      {(hasDatedChange || applyFrom !== today) && (
        <OptionRow
          Picker={DateSheet}
          title={t('imports.applyFrom')}
          subtitle={format.date(applyFrom, 'full')}
          value={applyFrom}
          onChange={date => job.changeOptions({ applyFrom: date })}
        />
      )}
    </>
  );
};
