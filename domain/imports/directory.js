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
  const byName = lookupBy(
    users.filter(({ erasedAt }) => !erasedAt),
    'displayName',
    personKey,
  );

  // A namesake with another staff number or login is another person.
  const namesakes = ({ name, staffNumber, login }) =>
    byName
      .find(name)
      .filter(
        user =>
          !(login && lowerCase(login) !== user.login) &&
          !(
            staffNumber &&
            user.staffNumber &&
            unpadded(staffNumber) !== unpadded(user.staffNumber)
          ),
      );

  return {
    /** The user whom a row of people describes. */
    described: row => {
      const numbered = onlyMatch(byNumber.find(row.staffNumber), 'staffNumber');
      const [signedIn] = byLogin.find(row.login);
      refuseFields({
        staffNumber: numbered?.erasedAt && 'erased',
        login: numbered && signedIn && numbered !== signedIn && 'ambiguous',
      });
      return numbered ?? signedIn ?? onlyMatch(namesakes(row), 'name');
    },

    /** The users whom a staff number, login or name may stand for. */
    called: text =>
      [byNumber, byUnpadded, byLogin, byName]
        .map(({ find }) => find(text).filter(({ erasedAt }) => !erasedAt))
        .find(found => found.length > 0) ?? [],
  };
};
