// support/setup.js deletes the globals that Hermes lacks. The PIN's hash and the
// signature's path run in their own suites.

test('a login is transliterated', () => {
  const { suggestLogin } = require('@tidyround/domain/people/logins');
  expect(suggestLogin('Ольга Петрова')).toBe('o.petrova');
});

test('a version 5 UUID needs no crypto global', () => {
  const { getPartId } = require('@tidyround/domain/planning/parts');
  // From Python's uuid.uuid5.
  expect(getPartId('series', '2027-03-04')).toBe(
    '1b3d2f13-ab25-599c-87f2-f03e043d71c2',
  );
});
