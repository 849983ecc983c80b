/** Equal for `7` and `007`, and for `a1` and `A1`. */
const getStaffNumberKey = staffNumber =>
  staffNumber ? staffNumber.toLowerCase().replace(/^0+(?=\d)/, '') : null;

export const addStaffNumberKey = user => ({
  ...user,
  staffNumberKey: getStaffNumberKey(user.staffNumber),
});

/** The other users with the staff number of `user`. Leavers count: their hours keep it. */
export const findStaffNumberDuplicates = (records, { id, staffNumberKey }) =>
  staffNumberKey
    ? records
        .where('users', { staffNumberKey })
        .filter(other => other.id !== id)
    : [];

/** The field code for a new duplicate. A duplicate that `stored` already was is accepted. */
export const getStaffNumberProblem = (records, user, stored) =>
  user.staffNumberKey !== stored?.staffNumberKey &&
  findStaffNumberDuplicates(records, user).length > 0 &&
  'taken';
