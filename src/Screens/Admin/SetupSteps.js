import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { isManager } from '@tidyround/domain/people/roles';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Column, Divider } from '../../Controls/Layout.js';
import { ProgressBar } from '../../Controls/ProgressBar.js';
import { Row } from '../../Controls/Row.js';
import { Text } from '../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { selectCompletedSetupSteps } from './selectors.js';
import { SUBJECTS } from './subjects.js';

const STEPS = Object.keys(IMPORT_KINDS);

/** Leads a new organisation's manager to a first planning, then shows nothing. */
export const SetupSteps = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const me = useMe();
  const isFilled = useSelector(state => state.records.isFilled);
  const done = useRecordSelector(selectCompletedSetupSteps, STEPS);
  if (!isManager(me) || !isFilled || done.includes('planning')) return null;

  const doneMark = (
    <StatusChip label={t('common.done')} icon="check" tone="good" />
  );
  return (
    <Card isWidget>
      <Column>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('setup.title')}
        </Text>
        <Text variant="secondary">
          {t('setup.progress', { done: done.length, total: STEPS.length })}
        </Text>
      </Column>
      <ProgressBar value={done.length / STEPS.length} />
      {STEPS.map((kind, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <Row
            icon={SUBJECTS[kind].icon}
            title={t(`setup.${kind}.title`)}
            onPress={() => open('Import', { kind })}
            {...(done.includes(kind)
              ? { tone: 'good', aside: doneMark }
              : { subtitle: t(`setup.${kind}.hint`) })}
          />
        </Fragment>
      ))}
    </Card>
  );
};
