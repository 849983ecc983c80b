import { ATTENTION_STATES } from '@tidyround/domain/planning/visitState';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { useLastContacts } from '../useLastContacts.js';
import { ProblemRow } from './ProblemRow.js';

const PROBLEMS_SHOWN = 3;

const FIGURES = [
  { name: 'done', states: ['done'] },
  { name: 'running', states: ['in_progress', 'paused'] },
  { name: 'noStart', states: ['no_start', 'missed'], tone: 'bad' },
  { name: 'toCover', states: ['to_cover'], tone: 'warning' },
];

/** How far the day has got, and the problems that a lead can still do most about. */
export const TeamDay = ({ visits }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const lastContactOf = useLastContacts(visits);
  const inStates = states =>
    states.flatMap(wanted => visits.filter(({ state }) => state === wanted));
  const problems = inStates(ATTENTION_STATES);

  return (
    <>
      <Line gap={4} style={{ alignItems: 'flex-start' }}>
        {FIGURES.map(({ name, states, tone }) => {
          const count = inStates(states).length;
          return (
            <Column
              key={name}
              accessible
              style={{ flexGrow: 1, flexShrink: 1 }}
            >
              <Text variant="figure" tone={count > 0 ? tone : 'muted'}>
                {count}
              </Text>
              <Text variant="secondary">{t(`planning.figures.${name}`)}</Text>
            </Column>
          );
        })}
      </Line>
      <ProgressBar value={inStates(['done']).length / visits.length} />
      {problems.length > 0 && <Divider />}
      {problems.slice(0, PROBLEMS_SHOWN).map(visit => (
        <ProblemRow
          key={visit.id}
          visit={visit}
          lastContactOf={lastContactOf}
        />
      ))}
      {problems.length > PROBLEMS_SHOWN && (
        <Button
          small
          kind="plain"
          title={joinLabels(t('planning.needsAttention'), problems.length)}
          onPress={() => open('Planning', { attention: true })}
        />
      )}
    </>
  );
};
