import fc from 'fast-check';
import moment from 'moment';
import {describe, expect, test} from 'vitest';
import {createCardMrz, createPassportMrz} from '../../../../test/idDocuments/createMrz.js';
import {createPage} from '../../../../test/idDocuments/createPage.js';
import {compareFields} from './compareFields.js';

function compareWithPage(claim, page) {
  const defaults = {idType: 'passport', idNumber: 'X4821937', fullName: 'Daniel Okafor'};
  return compareFields({...defaults, ...claim}, [createPage(page)]);
}

describe('number', () => {
  test('ignores case, spaces and hyphens in the typed number', () => {
    const page = {mrzReadings: createPassportMrz()};

    expect(compareWithPage({idNumber: 'x 482-1937'}, page).numberMatches).toBe(true);
  });

  test('never matches a number with one digit changed', () => {
    const digitsArbitrary = fc.array(fc.nat(9), {minLength: 8, maxLength: 8});
    fc.assert(
      fc.property(
        digitsArbitrary,
        fc.nat(7),
        fc.integer({min: 1, max: 9}),
        (digits, index, offset) => {
          const number = `X${digits.join('')}`;
          const idNumber = `X${digits.with(index, (digits[index] + offset) % 10).join('')}`;
          const page = {printedTexts: [number], mrzReadings: createPassportMrz({number})};

          expect(compareWithPage({idNumber}, page).numberMatches).toBe(false);
        },
      ),
    );
  });

  test('refuses a printed number that the machine-readable zone contradicts', () => {
    const page = {printedTexts: ['X4821987'], mrzReadings: createPassportMrz()};

    expect(compareWithPage({idNumber: 'X4821987'}, page).numberMatches).toBe(false);
  });

  test('refuses letters typed for digits even when the check digit is the same', () => {
    const page = {mrzReadings: createPassportMrz({number: '00123456'})};

    expect(compareWithPage({idNumber: 'OO123456'}, page).numberMatches).toBe(false);
  });

  test('accepts a personal number that is printed and in the optional data', () => {
    const page = {
      printedTexts: ['DNI 99999999R'],
      mrzReadings: createCardMrz({optionalData: '99999999R'}),
    };

    expect(compareWithPage({idNumber: '99999999R'}, page).numberMatches).toBe(true);
  });

  test.each([
    ['aadhaar', '234123412346', '2341 2341 2346'],
    ['pan', 'ABCPO1034F', 'ABCP01O34F'],
    ['driving_licence', 'MH1220110012345', 'DL NO.MH12 20110012345'],
  ])('finds a printed %s number', (idType, idNumber, text) => {
    expect(compareWithPage({idType, idNumber}, {printedTexts: [text]}).numberMatches).toBe(true);
  });

  test('refuses a part of a number that is printed in groups', () => {
    const page = {printedTexts: ['MH12 20110012345']};

    expect(compareWithPage({idNumber: '20110012345'}, page).numberMatches).toBe(false);
  });

  test('does not take a date for a number', () => {
    const page = {printedTexts: ['DOB 17/03/1985']};

    expect(compareWithPage({idNumber: '17031985'}, page).numberMatches).toBe(false);
  });
});

describe('name in the machine-readable zone', () => {
  test.each([
    ['Jürgen Müller', 'MUELLER', 'JUERGEN'],
    ['Jürgen Müller', 'MULLER', 'JURGEN'],
    ['Þóra Ægisdóttir', 'AEGISDOTTIR', 'THORA'],
    ['José Muñoz García', 'MUNOZ GARCIA', 'JOSE'],
    ['Łukasz Weiß', 'WEISS', 'LUKASZ'],
    ['Siobhán O’Neill', 'ONEILL', 'SIOBHAN'],
    ['Юлия Щукина', 'SHCHUKINA', 'IULIIA'],
    ['Chen Xiaoming', 'CHEN', 'XIAO MING'],
    ['Daniel Okafor', 'OKAFOR', 'DANIEL CHIDI'],
    ['Sukarno', 'SUKARNO', ''],
  ])('matches %s to %s, %s', (fullName, surname, givenNames) => {
    const page = {mrzReadings: createPassportMrz({surname, givenNames})};

    expect(compareWithPage({fullName}, page).nameMatches).toBe(true);
  });

  test('matches the words in any order', () => {
    const page = {mrzReadings: createCardMrz({surname: 'RUIZ SOTO', givenNames: 'ANA LUZ'})};
    fc.assert(
      fc.property(fc.shuffledSubarray(['Ana', 'Luz', 'Ruiz', 'Soto'], {minLength: 4}), words => {
        expect(compareWithPage({fullName: words.join(' ')}, page).nameMatches).toBe(true);
      }),
    );
  });

  test('never matches a surname with one letter changed, added or removed', () => {
    const page = {printedTexts: ['OKAFOR', 'DANIEL'], mrzReadings: createPassportMrz()};
    fc.assert(
      fc.property(
        fc.nat(6),
        fc.nat(1),
        fc.stringMatching(/^[A-Z]?$/),
        (index, removedCount, letter) => {
          const surname = [...'OKAFOR'].toSpliced(index, removedCount, letter).join('');
          fc.pre(surname !== 'OKAFOR');

          expect(compareWithPage({fullName: `Daniel ${surname}`}, page).nameMatches).toBe(false);
        },
      ),
    );
  });

  test.each(['Daniel', 'Okafor', 'Daniel London', 'Daniel Okafor London', '…'])(
    'refuses "%s"',
    fullName => {
      const page = {printedTexts: ['OKAFOR', 'DANIEL', 'LONDON'], mrzReadings: createPassportMrz()};

      expect(compareWithPage({fullName}, page).nameMatches).toBe(false);
    },
  );

  test.each([
    ['Daniel Okafor', true],
    ['Daniel Okafdr', false],
  ])('follows the majority of readings for %s', (fullName, nameMatches) => {
    const mrzReadings = ['OKAFOR', 'OKAFDR', 'OKAFOR'].flatMap(surname =>
      createPassportMrz({surname}),
    );

    expect(compareWithPage({fullName}, {mrzReadings})).toMatchObject({nameMatches});
  });

  test.each(['Daniel Okafor', 'Daniel Okafdr'])(
    'refuses %s when the readings are tied',
    fullName => {
      const mrzReadings = ['OKAFOR', 'OKAFDR'].flatMap(surname => createPassportMrz({surname}));

      expect(compareWithPage({fullName}, {mrzReadings}).nameMatches).toBe(false);
    },
  );

  test('refuses a surname without the initial that most readings dropped', () => {
    const mrzReadings = ['KAFOR', 'OKAFOR', 'KAFOR'].flatMap(surname =>
      createPassportMrz({surname}),
    );

    expect(compareWithPage({fullName: 'Daniel Kafor'}, {mrzReadings}).nameMatches).toBe(false);
  });

  test('uses the printed name where OCR dropped a letter of the zone', () => {
    const page = {printedTexts: ['OKAFOR'], mrzReadings: createPassportMrz({surname: 'OKAFR'})};

    expect(compareWithPage({}, page).nameMatches).toBe(true);
  });

  test('uses the printed name where the zone truncates it', () => {
    const holder = {surname: 'FERNANDEZ VILLANUEVA', givenNames: 'MARIA INMACULADA'};
    const page = {printedTexts: [holder.givenNames], mrzReadings: createCardMrz(holder)};
    const fullName = 'María Inmaculada Fernández Villanueva';

    expect(compareWithPage({fullName}, page).nameMatches).toBe(true);
  });
});

describe('printed name', () => {
  test.each([
    [['1. OKAFOR', '2. DANIEL']],
    [['NAME: DANIEL CHIDI OKAFOR']],
    [['DANIELOKAFOR']],
    [['LN OKAFOR', 'FN DANIEL']],
  ])('matches %j', printedTexts => {
    expect(compareWithPage({}, {printedTexts}).nameMatches).toBe(true);
  });

  test.each([
    [['RAVI OKAFOR', "FATHER'S NAME", 'DANIEL OKAFOR']],
    [['DANIEL SMITH', '12 OKAFOR STREET']],
  ])('refuses %j', printedTexts => {
    expect(compareWithPage({}, {printedTexts}).nameMatches).toBe(false);
  });
});

describe('uncertain letters', () => {
  function createUncertainPage(text, index, alternative) {
    const alternativesByIndex = [...text].map(() => []).with(index, [alternative]);
    return {printedTexts: [text], letterAlternatives: [{text, alternativesByIndex}]};
  }

  test.each([
    ['refuses a letter with an almost equally likely alternative', 'ANA ROMERO', 'B', 0.8, false],
    ['accepts a letter with an unlikely alternative', 'ANA ROMERO', 'B', 0.3, true],
    ['refuses an N that may be a misread M', 'ANA RONERO', 'M', 0.3, false],
    ['accepts an M whose alternative is its usual misreading', 'ANA ROMERO', 'N', 0.8, true],
  ])('%s', (_title, fullName, character, ratio, nameMatches) => {
    const page = createUncertainPage(fullName, 'ANA RO'.length, {character, ratio});

    expect(compareWithPage({fullName}, page)).toMatchObject({nameMatches});
  });
});

describe('printed expiry date', () => {
  test('reads any date in any common format', () => {
    const dates = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    });
    const formats = fc.constantFrom(
      'DD.MM.YYYY',
      'DD/MM/YY',
      'YYYY-MM-DD',
      'D MMM YYYY',
      'DD-MMM-YYYY',
    );
    fc.assert(
      fc.property(dates, formats, (date, format) => {
        const printedTexts = ['DATE OF EXPIRY', moment.utc(date).format(format).toUpperCase()];

        expect(compareWithPage({}, {printedTexts}).expiryDate).toBe(
          date.toISOString().slice(0, 10),
        );
      }),
    );
  });

  test.each([
    [['4A. 19.01.2023 4B. 18.01.2033'], '2033-01-18'],
    [['DOB 08/31/1977', 'EXP 02/03/2030'], '2030-02-03'],
    [['VALIDEZ', '02 ENE 2031'], '2031-01-02'],
    [['DATE OF ISSUE', '19.01.2023'], null],
    [['ISSUED 19.01.2023 EXPIRES 1B.O1.2O33'], null],
  ])('reads %j as %s', (printedTexts, expiryDate) => {
    expect(compareWithPage({}, {printedTexts}).expiryDate).toBe(expiryDate);
  });
});
