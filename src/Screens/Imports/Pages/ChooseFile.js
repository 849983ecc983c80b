import { useNavigation } from '@react-navigation/native';
import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Screen } from '../../../Controls/Screen/Screen.js';
import { SegmentedControl } from '../../../Controls/SegmentedControl.js';
import { Text } from '../../../Controls/Text.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { Facts } from '../../Admin/Controls/Facts.js';
import { SUBJECTS } from '../../Admin/subjects.js';

const Columns = ({ kind }) => {
  const { t } = useTranslation();
  const share = useShareFile();
  const { columns, required } = IMPORT_KINDS[kind];
  const factOf = column => [
    headingOf(t, column) + (required.includes(column) ? ' *' : ''),
    t(`imports.examples.${column}`),
  ];

  return (
    <Section
      icon="table-large"
      title={t('imports.columns')}
      aside={t('imports.required')}
    >
      <Facts facts={columns.map(factOf)} />
      <Line style={{ paddingTop: 6 }}>
        {['xlsx', 'csv'].map(format => (
          <Button
            key={format}
            fill
            small
            kind="outline"
            icon="download-outline"
            title={t(`imports.templates.${format}`)}
            onPress={() =>
              share(t(`imports.kinds.${kind}`), format, {
                path: `/imports/${kind}/template`,
                params: { format },
              })
            }
          />
        ))}
      </Line>
    </Section>
  );
};

export const ChooseFile = ({ kind, job }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <Button
          fill
          icon="file-upload-outline"
          title={t('imports.choose')}
          onPress={job.choose}
        />
      }
    >
      <SegmentedControl
        label={t('imports.what')}
        options={Object.keys(IMPORT_KINDS).map(value => ({
          value,
          label: t(`imports.kinds.${value}`),
        }))}
        value={kind}
        onChange={value => navigation.setParams({ kind: value })}
      />
      {job.failure && <Note tone="bad">{job.failure}</Note>}
      <Note>{t(`imports.intros.${kind}`)}</Note>
      <Columns kind={kind} />
      <Text variant="secondary" center>
        {t('imports.limits')}
      </Text>
      <Button
        kind="plain"
        icon="plus"
        title={t('imports.byHand')}
        onPress={() => navigation.navigate(SUBJECTS[kind].form)}
      />
    </Screen>
  );
};
