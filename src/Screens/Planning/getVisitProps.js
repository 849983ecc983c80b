/** A memoised row's props. `visit` itself is a new object after every change. */
export const getVisitProps = ({ id, date, assignment, state, problems }) => ({
  id,
  date,
  assignmentId: assignment.id,
  state,
  problems,
});
