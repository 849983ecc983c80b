import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { joinLabels } from '../../../Controls/Text.js';

const linesIn = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

/** Lets a form hold the list `name` as text. */
export const asLines = name => ({
  toFields: values => ({ ...values, [name]: linesIn(values[name]) }),
  toValues: fields => ({ ...fields, [name]: fields[name]?.join('\n') }),
});

/** A list with one entry to a line, so that it can be pasted from a contract. */
export const LinesField = props => {
  const { t } = useTranslation();
  const count = linesIn(useField(props.name).value).length;
  return (
    <TextField
      icon="format-list-checks"
      hint={joinLabels(
        t('admin.onePerLine'),
        count > 0 && t('admin.lineCount', { count }),
      )}
      multiline
      style={{ minHeight: 260, alignItems: 'stretch' }}
      {...props}
    />
  );
};
