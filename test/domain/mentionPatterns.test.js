import {
  iteratePossibleMentions,
  listPersonKeys,
} from '@tidyround/domain/erasure/mentionKeys';
import {
  buildPersonPatterns,
  compilePatterns,
} from '@tidyround/domain/erasure/mentionPatterns';
import { expect, test } from 'vitest';

const PERSON = {
  displayName: 'Zoé Le Gall',
  login: 'z.legall',
  email: 'z.legall@post.example',
  phone: '07 11 22 33 44',
};

const replaceMentions = (text, fields) =>
  text.replace(
    compilePatterns(buildPersonPatterns({ ...PERSON, ...fields })),
    'X',
  );

const MENTIONS = [
  'Zoé Le Gall',
  'ZOE LE GALL',
  'Zoe\u0301 Le Gall',
  'zoé\nle-gall',
  'LE GALL, Zoé',
  'Z.Legall',
  'z.legall@post.example',
  '07 11 22 33 44',
  '0711223344',
  '07.11.22.33.44',
  '+33 7 11 22 33 44',
  '+33 (0)7 11 22 33 44',
];

test.for(MENTIONS)('%j is a mention', mention => {
  expect(replaceMentions(`Room 5 ${mention}.`)).toBe('Room 5 X.');
});

test.for(MENTIONS)('%j is recognised from the person’s keys alone', mention => {
  const text = `Room 5 ${mention}.`;

  const patterns = [...iteratePossibleMentions(text)]
    .filter(({ key }) => listPersonKeys(PERSON).includes(key))
    .flatMap(({ person }) => buildPersonPatterns(person));

  expect(text.replace(compilePatterns(patterns), 'X')).toBe('Room 5 X.');
});

test.for(['Zoé', 'Zoé Le Gallec', 'z.legall2', '07 11 22 33 445'])(
  '%j is no mention',
  text => {
    expect(replaceMentions(text)).toBe(text);
  },
);

test('a number stored with its country code matches its national form', () => {
  expect(replaceMentions('07 11 22 33 44', { phone: '+33711223344' })).toBe(
    'X',
  );
});

test('a login of letters alone does not match another person’s first name', () => {
  expect(replaceMentions('rose told Rose Martin', { login: 'rose' })).toBe(
    'X told Rose Martin',
  );
});
