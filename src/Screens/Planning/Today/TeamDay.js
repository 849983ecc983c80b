import {
  ATTENTION_STATES,
  hasState,
  needsAttention,
} from '@tidyround/domain/planning/visitState';
import { sortBy } from '@tidyround/domain/text/sorting';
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

const getProblems = ({ assignment, state, problems }) =>
  assignment.agentIds.length === 0 && ATTENTION_STATES.includes(state)
    ? [{ state }]
    : problems;

/** One entry per person and visit, the most urgent first. */
const listProblems = visits =>
  sortBy(
    visits.flatMap(visit =>
      getProblems(visit).map(problem => ({ visit, problem })),
    ),
    ({ problem }) => ATTENTION_STATES.indexOf(problem.state),
  );

/** How far the day has got, and the problems that a lead can still do most about. */
export const TeamDay = ({ visits }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const formatLastContact = useLastContacts(visits);
  const countVisits = states =>
    visits.filter(visit => states.some(state => hasState(visit, state))).length;
  const problems = listProblems(visits);

  return (
    <>
      <Line gap={4} style={{ alignItems: 'flex-start' }}>
        {FIGURES.map(({ name, states, tone }) => {
          const count = countVisits(states);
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
      <ProgressBar value={countVisits(['done']) / visits.length} />
      {problems.length > 0 && <Divider />}
      {problems.slice(0, PROBLEMS_SHOWN).map(({ visit, problem }) => (
        <ProblemRow
          key={`${visit.id} ${problem.userId}`}
          assignmentId={visit.assignment.id}
          date={visit.date}
          {...problem}
          lastContact={formatLastContact(problem)}
        />
      ))}
      {problems.length > PROBLEMS_SHOWN && (
        <Button
          small
          kind="plain"
          title={joinLabels(
            t('planning.needsAttention'),
            visits.filter(needsAttention).length,
          )}
          onPress={() => open('Planning', { attention: true })}
        />
      )}
    </>
  );
};
