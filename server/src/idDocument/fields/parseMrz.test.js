import fc from 'fast-check';
import {parse as parseWithReferenceLibrary} from 'mrz';
import {describe, expect, test} from 'vitest';
import {createCardMrz, createPassportMrz} from '../../../../test/idDocuments/createMrz.js';
import {parseMrz} from './parseMrz.js';

const holderArbitrary = fc.record({
  state: fc.constantFrom('D', 'NLD', 'IND', 'ESP'),
  number: fc.stringMatching(/^[A-NP-Z]{0,2}\d{6,7}$/),
  surname: fc.stringMatching(/^[A-Z]{2,12}$/),
  givenNames: fc.stringMatching(/^[A-Z]{2,6}( [A-Z]{2,6})?$/),
  expiryDate: fc
    .date({min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true})
    .map(date => date.toISOString().slice(2, 10).replaceAll('-', '')),
});

describe('parseMrz', () => {
  test.each([
    ['passport', createPassportMrz],
    ['card', createCardMrz],
  ])('agrees with the mrz library on any correctly read %s', (_, createMrz) => {
    fc.assert(
      fc.property(holderArbitrary, holder => {
        const lines = createMrz(holder);
        const {fields} = parseWithReferenceLibrary(lines);

        expect(parseMrz(lines)).toMatchObject({
          expiryDate: fields.expirationDate.replace(/(..)(..)(..)/, '20$1-$2-$3'),
          numberFields: [{number: fields.documentNumber}],
          names: [{surnames: [fields.lastName], givenNames: fields.firstName.split(' ')}],
        });
      }),
    );
  });

  test('returns a calendar date or null for arbitrary lines', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[A-Z0-9<]{0,50}$/, {size: 'medium'})), lines => {
        expect(String(parseMrz(lines).expiryDate)).toMatch(/^(null|\d{4}-\d\d-\d\d)$/);
      }),
    );
  });

  test.each([
    ['O for 0', 'L8989O2C36UTO74O8122F12O4159ZE184226B<<<<<10', 'L898902C3'],
    ['D for 0', 'A00D0000<0ISL6612315F0905264311266<9539<<<32', 'A0000000'],
    ['dropped fillers', 'S998527<4LUX7806201F110808403060021041<96', 'S998527'],
    ['a two-line card', 'D231458907UTO7408122F1204159<<<<<<<6', 'D23145890'],
  ])('reads the number given %s', (_, line, number) => {
    expect(parseMrz([line]).numberFields[0].number).toBe(number);
  });

  test('reads a card number longer than nine characters', () => {
    const lines = ['I<UTOD23145890<7349<<<<<<<<<<<', '3407127M9507122UTO<<<<<<<<<<<2'];

    expect(parseMrz(lines).numberFields[0].number).toBe('D23145890734');
  });

  test('ignores an expiry date that fails its check digit', () => {
    expect(parseMrz(['L898902C36UTO7408122F3204159ZE184226B<<<<<10']).expiryDate).toBeNull();
  });
});
