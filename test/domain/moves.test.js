import { createConflictFinder } from '@tidyround/domain/planning/conflicts';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import {
  buildFollowingEdits,
  buildMoveEdit,
  buildUndoEdit,
  findMoveWarning,
  getMoveProblem,
} from '@tidyround/domain/planning/moves';
import {
  expandVisits,
  findPlannedVisit,
} from '@tidyround/domain/planning/visits';
import { getReplacedIds } from '@tidyround/domain/requests/absentees';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createPlanner } from '../support/planner.js';

// 1 March 2027 is a Monday.
const getMarchDate = day => `2027-03-${String(day).padStart(2, '0')}`;

const [awa, jo, tom] = [randomUUID(), randomUUID(), randomUUID()];
const NAMES = { [awa]: 'Awa', [jo]: 'Jo', [tom]: 'Tom' };

/** Awa's Wednesday series, unless `fields` say otherwise, seen on 2 March. */
const createBoard = fields => {
  const planner = createPlanner(getMarchDate(2));
  const { records } = planner.context;
  planner.stage({
    save: {
      users: [awa, jo, tom].map(id => ({ id, role: 'agent', active: true })),
    },
  });
  const seriesId = planner.plan({
    agentIds: [awa],
    date: getMarchDate(1),
    weeklyRepeat: true,
    weekdays: [3],
    ...fields,
  });
  const runEdits = edits =>
    edits.forEach(edit =>
      planner.run(editAssignment, { ...edit, newId: randomUUID() }),
    );
  const getVisit = day =>
    findPlannedVisit(records, seriesId, getMarchDate(day));

  return {
    ...planner,
    seriesId,
    getVisit,
    move: (day, destination) => {
      const move = { visit: getVisit(day), fromUserId: awa, ...destination };
      runEdits([buildMoveEdit(move)]);
      return move;
    },
    undo: move => runEdits([buildUndoEdit(records, move)]),
    applyToFollowing: move => runEdits(buildFollowingEdits(records, move)),
    listReplacedNames: day =>
      getReplacedIds(records, getVisit(day).assignment).map(id => NAMES[id]),
    listVisits: () =>
      expandVisits(
        records.all('assignments'),
        getMarchDate(1),
        getMarchDate(21),
      ).map(({ date, assignment }) =>
        [
          Number(date.slice(8)),
          ...assignment.agentIds.map(id => NAMES[id]).sort(),
        ].join(' '),
      ),
  };
};

describe('a move', () => {
  test('changes the day and the person of one visit', () => {
    const board = createBoard();
    board.move(10, { date: getMarchDate(11), toUserId: jo });
    expect(board.listVisits()).toEqual(['3 Awa', '11 Jo', '17 Awa']);
  });

  test('leaves the crew-mates on the visit', () => {
    const board = createBoard({ agentIds: [awa, tom] });
    board.move(10, { toUserId: jo });
    expect(board.listVisits()).toEqual([
      '3 Awa Tom',
      '10 Jo Tom',
      '17 Awa Tom',
    ]);
  });

  test('warns when the new person is busy', () => {
    const board = createBoard();
    board.plan({ agentIds: [jo], date: getMarchDate(10), start: '09:00' });
    const move = board.move(10, { toUserId: jo });
    const findConflicts = createConflictFinder(board.context);
    expect(
      findMoveWarning(move, { ...board.context, findConflicts }),
    ).toMatchObject({ userId: jo, conflict: { slot: { start: '09:00' } } });
  });

  test('does not clash with itself', () => {
    const board = createBoard();
    const move = board.move(10, { date: getMarchDate(11) });
    const findConflicts = createConflictFinder(board.context);
    expect(
      findMoveWarning(move, { ...board.context, findConflicts }),
    ).toBeUndefined();
  });
});

describe('a move is refused', () => {
  test('once the visit has started', () => {
    const board = createBoard();
    const visit = board.getVisit(3);
    board.stage({
      save: { interventions: [{ id: visit.id, status: 'in_progress' }] },
    });
    expect(getMoveProblem({ visit, toUserId: jo }, board.context)).toBe(
      'visit_started',
    );
  });

  test('to a slot that has ended today', () => {
    const board = createBoard({ start: '03:00', end: '04:00' });
    expect(
      getMoveProblem(
        { visit: board.getVisit(3), date: getMarchDate(2) },
        board.context,
      ),
    ).toBe('slot_past');
  });

  test('to a crew-mate', () => {
    const board = createBoard({ agentIds: [awa, tom] });
    expect(
      getMoveProblem(
        { visit: board.getVisit(3), fromUserId: awa, toUserId: tom },
        board.context,
      ),
    ).toBe('already_in_crew');
  });
});

test('an undone visit is back, and follows its series again', () => {
  const board = createBoard();
  board.undo(board.move(10, { date: getMarchDate(11), toUserId: jo }));
  board.edit(board.seriesId, 'following', getMarchDate(3), { agentIds: [tom] });
  expect(board.listVisits()).toEqual(['3 Tom', '10 Tom', '17 Tom']);
});

describe.each([
  ['a series', {}],
  [
    'a one-off',
    { date: getMarchDate(10), weeklyRepeat: false, weekdays: undefined },
  ],
])('undoing a move in %s', (_, fields) => {
  test('leaves nobody replaced', () => {
    const board = createBoard(fields);
    board.undo(board.move(10, { toUserId: jo }));
    expect(board.listReplacedNames(10)).toEqual([]);
  });

  test.each([
    ['a third person', tom],
    ['the first person', awa],
  ])('to %s keeps an earlier replacement', (_name, toUserId) => {
    const board = createBoard(fields);
    board.move(10, { toUserId: jo });
    board.undo(board.move(10, { fromUserId: jo, toUserId }));
    expect(board.listReplacedNames(10)).toEqual(['Awa']);
  });

  test('does not hide a later replacement of the same person', () => {
    const board = createBoard(fields);
    board.undo(board.move(10, { toUserId: jo }));
    board.move(10, { toUserId: jo });
    board.move(10, { fromUserId: jo, toUserId: tom });
    expect(board.listReplacedNames(10)).toEqual(['Awa', 'Jo']);
  });
});

describe('applying a move to the following visits', () => {
  test.each([
    ['a new person', { toUserId: jo }, ['3 Awa', '10 Jo', '17 Jo']],
    ['nobody', { toUserId: null }, ['3 Awa', '10', '17']],
    [
      'a later weekday',
      { date: getMarchDate(12) },
      ['3 Awa', '12 Awa', '19 Awa'],
    ],
    [
      'an earlier weekday',
      { date: getMarchDate(8) },
      ['3 Awa', '8 Awa', '15 Awa'],
    ],
    [
      'both',
      { date: getMarchDate(11), toUserId: jo },
      ['3 Awa', '11 Jo', '18 Jo'],
    ],
  ])('gives them %s', (_, destination, expectedVisits) => {
    const board = createBoard();
    board.applyToFollowing(board.move(10, destination));
    expect(board.listVisits()).toEqual(expectedVisits);
  });

  test('staffs a series that had no crew', () => {
    const board = createBoard({ agentIds: [] });
    board.applyToFollowing(
      board.move(10, { fromUserId: undefined, toUserId: jo }),
    );
    expect(board.listVisits()).toEqual(['3', '10 Jo', '17 Jo']);
  });

  test('can be reversed by the opposite move', () => {
    const board = createBoard();
    board.applyToFollowing(board.move(10, { date: getMarchDate(12) }));
    board.applyToFollowing(board.move(12, { date: getMarchDate(10) }));
    expect(board.listVisits()).toEqual(['3 Awa', '10 Awa', '17 Awa']);
  });

  test.each([
    ['the series already has that weekday', { weekdays: [3, 5] }, 12],
    [
      'the series ends before the new day',
      { repeatUntil: getMarchDate(10) },
      12,
    ],
    ['the new day is in another week', {}, 15],
  ])('is not offered when %s', (_, fields, day) => {
    const board = createBoard(fields);
    const move = board.move(10, { date: getMarchDate(day) });
    expect(buildFollowingEdits(board.context.records, move)).toEqual([]);
  });
});
