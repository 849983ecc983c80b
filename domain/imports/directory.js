import { refuseFields } from '../records/refusal.js';
import { fold } from '../text/search.js';
import { lookupBy, nameKey, onlyMatch } from './matching.js';

/** "DIALLO, Awa" is Awa Diallo. */
export const personKey = name =>
  nameKey(name.replaceAll(',', ' ')).split(' ').sort().join(' ');

/** Spreadsheets drop the zeros of 007. */
export const unpadded = staffNumber =>
  fold(staffNumber).replace(/^0+(?=\d)/, '');

const lowerCase = text => text.toLowerCase();

/** Finds people by staff number, then login, then name. */
export const createDirectory = users => {
  const byNumber = lookupBy(users, 'staffNumber', fold);
  const byUnpadded = lookupBy(users, 'staffNumber', unpadded);
  const byLogin = lookupBy(users, 'login', lowerCase);
  const byEmail = lookupBy(users, 'email', lowerCase);
  const byName = lookupBy(
    users.filter(({ erasedAt }) => !erasedAt),
    'displayName',
    personKey,
  );

  // Someone with another staff number or login is another person.
  const filterCompatible = (candidates, { staffNumber, login }) =>
    candidates.filter(
      user =>
        !(login && lowerCase(login) !== user.login) &&
        !(
          staffNumber &&
          user.staffNumber &&
          unpadded(staffNumber) !== unpadded(user.staffNumber)
        ),
    );

  const findByNumber = staffNumber =>
    onlyMatch(byNumber.find(staffNumber), 'staffNumber') ??
    onlyMatch(byUnpadded.find(staffNumber), 'staffNumber');

  // An address that several people share identifies none of them.
  const findByEmail = row => {
    const owners = byEmail.find(row.email);
    return owners.length === 1 ? filterCompatible(owners, row)[0] : undefined;
  };

  return {
    /** The user whom a row of people describes. */
    described: row => {
      const numbered = findByNumber(row.staffNumber);
      const [signedIn] = byLogin.find(row.login);
      refuseFields({
        login: numbered && signedIn && numbered !== signedIn && 'ambiguous',
      });
      return (
        numbered ??
        signedIn ??
        onlyMatch(filterCompatible(byName.find(row.name), row), 'name') ??
        findByEmail(row)
      );
    },

    /** The users whom a staff number, login or name may stand for. */
    called: text =>
      [byNumber, byUnpadded, byLogin, byName]
        .map(({ find }) => find(text).filter(({ erasedAt }) => !erasedAt))
        .find(found => found.length > 0) ?? [],
  };
};
