import * as fc from 'fast-check';

import { parseRoster } from '@/components/roster/parse-roster';

const NOW = new Date(2027, 0, 10);

const parseText = (text, choice) => parseRoster(text, choice, NOW);
const getNames = (text, choice) => parseText(text, choice).entries?.map(({ name }) => name);
const getAges = (text, choice) => parseText(text, choice).entries?.map(({ age }) => age);
const createNames = (count) =>
  Array.from({ length: count }, (_, index) => `Mi${'l'.repeat(index)}a`);

describe('names', () => {
  it.each([
    ['a sentence', 'Mila, Theo and Amir'],
    ['a sentence with a serial comma and a period', 'Mila, Theo, and Amir.'],
    ['an ampersand', 'Mila, Theo & Amir'],
    ['slashes', 'Mila / Theo / Amir'],
    ['Windows line ends and blank lines', 'Mila\r\n\r\nTheo \r\nAmir\r\n'],
    ['numbers and bullets', '1. Mila\n2) Theo\n• Amir'],
    ['numbers on one line', '1. Mila 2. Theo 3. Amir'],
    ['a checklist', '- [ ] Mila\n- [x] Theo\n☐ Amir'],
    ['emoji', '🌻 Mila\nTheo ✅\n👍🏽 Amir ❤️'],
    ['semicolons in any case', 'mila; THEO; amir'],
    ['one spreadsheet row', 'Mila\tTheo\tAmir'],
    ['a column with its header', 'First name\nMila\nTheo\nAmir'],
    ['numbered spreadsheet rows', '1\tMila\n2\tTheo\n3\tAmir'],
    ['invisible characters', '\ufeffMila\u200b\n\u200eTheo\u00a0\nAmir'],
    ['a chat message', '[10/01/2027, 09:12] Dana: Today we have: Mila, Theo and Amir'],
    ['a greeting and thanks', 'Hi all!\nMila\nTheo\nAmir\nThanks!'],
    ['remarks', 'Mila (no nuts, please)\nTheo - leaves at noon\nAmir'],
    ['a code fence', '```csv\nMila,4\nTheo,n/a\nAmir,3\n```'],
    ['a date above the names', 'Monday 11 January\nMila\nTheo\nAmir'],
    ['decorated cells', 'Name,Age\n**Mila**,4\nTheo 🦖,5\nAmir,3'],
    ['a total', 'Mila\nTheo\nAmir\nTotal: 3'],
    ['capitalized last names', 'NOVAK Mila\nBRANDT Theo\nHADDAD Amir'],
    ['a Markdown table', '| Name | Age |\n|---|---|\n| Mila | 4 |\n| Theo | 5 |\n| Amir | 4 |'],
    ['aligned columns', 'Name   Age\nMila   4\nTheo   5\nAmir   4'],
    ['a preferred name', 'First name,Goes by\nMila,\nTheodore,Theo\nAmir,N/A'],
    ['a parent column', 'Parent name;Child’s name\nDana;Mila\nJo;Theo\nSam;Amir'],
  ])('reads %s', (_, text) => {
    expect(getNames(text)).toEqual(['Mila', 'Theo', 'Amir']);
  });

  it.each([
    ['zoë', 'Zoë'],
    ['McKenna', 'McKenna'],
    ['Emma K.', 'Emma K.'],
    ['AJ', 'AJ'],
    ['anne-marie', 'Anne-Marie'],
    ['D’ANDRE', 'D’Andre'],
    ['María José', 'María José'],
    ['美咲', '美咲'],
    ['محمد', 'محمد'],
    ['प्रिया', 'प्रिया'],
  ])('writes %s as %s', (text, expectedName) => {
    expect(getNames(text)).toEqual([expectedName]);
  });

  it('drops last names, and keeps an initial for namesakes', () => {
    const text = 'First name\tLast name\nEmma\tKlein\nEmma\tRossi\nTheo\tBrandt';
    expect(getNames(text)).toEqual(['Emma K.', 'Emma R.', 'Theo']);
  });

  it('lists what it left out', () => {
    expect(parseText('Mila (no nuts)\nTheo\nTotal: 2').ignoredTexts).toEqual([
      'no nuts',
      'Total: 2',
    ]);
  });
});

describe('ages and levels', () => {
  it.each([
    'Mila (4)\nTheo (5)',
    'Mila, 4\nTheo, 5',
    'Mila - 4\nTheo – 5',
    'Mila: 4\nTheo: age 5',
    'Mila 4, Theo 5',
    'Mila，４\nTheo，５',
    'Mila, 4, Theo, 5',
    'Mila 4½\nTheo 5 years old',
    'Mila 50 months\nTheo 5y 3m',
    'First name\tLast name\tAge\nMila\tNovak\t4\nTheo\tBrandt\t5',
    'Name;Age\nMila;4,5\nTheo;5.0',
    'Name,DOB\nMila,2022-06-01\nTheo,3/4/2021',
  ])('reads the ages in %j', (text) => {
    expect(getAges(text)).toEqual([4, 5]);
  });

  it('takes no age from a birth date that reads as two different ages', () => {
    expect(parseText('Name,DOB\nMila,01/02/2022')).toMatchObject({
      entries: [{ age: undefined }],
      ignoredTexts: ['the unclear birth date 01/02/2022'],
    });
  });

  it('reads a reading level and a student ID', () => {
    expect(
      parseText('Student ID,Student name,Reading level\n2B-07,Mila,Early reader').entries,
    ).toEqual([{ name: 'Mila', readingLevel: 'early', studentRef: '2B-07' }]);
  });
});

describe('group name', () => {
  it.each([
    'Sunflower Room:\nMila\nTheo',
    'Sunflower Room\nMila\nTheo',
    'Sunflower Room: Mila and Theo',
    '# Sunflower Room\n- Mila\n- Theo',
    'Sunflower Room,\n,\nName,Age\nMila,4\nTheo,5',
  ])('comes from the title of %j', (text) => {
    expect(parseText(text)).toMatchObject({ groupName: 'Sunflower Room', entries: { length: 2 } });
  });

  it('does not come from a generic label', () => {
    expect(parseText('Names: Mila, Theo').groupName).toBeUndefined();
  });
});

describe('the first name question', () => {
  it.each([
    'Novak, Mila\nBrandt, Theo',
    'Novak, Mila; Brandt, Theo',
    'Novak\tMila\t4\nBrandt\tTheo\t5',
    'Name,Age\n"Novak, Mila",4\n"Brandt, Theo",5',
    'Name,Age\n"Novak, Mila",',
  ])('is asked for %j', (text) => {
    expect(parseText(text)).toEqual({ kind: 'question', exampleParts: ['Novak', 'Mila'] });
  });

  it.each([
    [0, ['Novak', 'Brandt']],
    [1, ['Mila', 'Theo']],
    ['all', ['Novak', 'Mila', 'Brandt', 'Theo']],
  ])('applies the answer %j to every line', (choice, expectedNames) => {
    expect(getNames('Novak, Mila\nBrandt, Theo', choice)).toEqual(expectedNames);
  });

  it('is not asked for two names on a single line', () => {
    expect(getNames('Mila, Theo')).toEqual(['Mila', 'Theo']);
  });
});

describe('errors', () => {
  it('accepts 30 names', () => {
    expect(getNames(createNames(30).join('\n'))).toHaveLength(30);
  });

  it.each([
    ['31 names', createNames(31).join('\n'), /That’s 31 names, and 30 fit/],
    ['no names', ' \n- \n', /no names/],
    ['an address', 'Mila\n\ndana@example.com', /Line 3, “dana@example.com”: we couldn’t read/],
    ['names without separators', 'Mila Theo Amir Yuna Zoe', /Line 1.*Put commas between/],
    ['a name of 41 characters', 'a'.repeat(41), /Line 1.*40 characters/],
    ['an age under 2', 'Mila, 4\nTheo, 18 months', /Line 2.*ages 2 to 14, and this says 1/],
    ['a word as an age', 'Name,Age\nMila,four', /Line 2.*“four” isn’t an age/],
    ['a row without a name', 'Name,Age\nMila,4\n,5', /Line 3.*nothing in a “First name”/],
    ['a table without first names', 'Last name,Age\nNovak,4', /Line 2.*nothing in a “First name”/],
    ['an unclosed quotation mark', 'Name,Note\nMila,"naps\nTheo,', /Line 2.*quotation mark/],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(parseText(text)).toEqual({
      kind: 'error',
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('gives a result and never throws, whatever the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(['roster', 'question', 'error']).toContain(parseText(text).kind);
      }),
      { seed: 1 },
    );
  });
});
