import {computeCheckDigit} from '../../server/src/idDocument/fields/checkDigit.js';

const DEFAULT_HOLDER = {
  state: 'NLD',
  number: 'X4821937',
  surname: 'OKAFOR',
  givenNames: 'DANIEL',
  birthDate: '850317',
  expiryDate: '310630',
  optionalData: '',
};

const padField = (text, length) => text.replaceAll(' ', '<').padEnd(length, '<').slice(0, length);
const appendCheckDigit = text => text + computeCheckDigit(text);

function createFields(overrides) {
  const holder = {...DEFAULT_HOLDER, ...overrides};
  return {
    state: padField(holder.state, 3),
    name: `${holder.surname}<<${holder.givenNames}`,
    number: appendCheckDigit(padField(holder.number, 9)),
    birth: appendCheckDigit(holder.birthDate),
    expiry: appendCheckDigit(holder.expiryDate),
    optionalData: holder.optionalData,
  };
}

/** The two lines of a passport's machine-readable zone (TD3). */
export function createPassportMrz(overrides) {
  const {state, name, number, birth, expiry, optionalData} = createFields(overrides);
  const optional = appendCheckDigit(padField(optionalData, 14));
  const composite = computeCheckDigit(number + birth + expiry + optional);
  return [
    padField(`P<${state}${name}`, 44),
    `${number}${state}${birth}M${expiry}${optional}${composite}`,
  ];
}

/** The three lines of an identity card's machine-readable zone (TD1). */
export function createCardMrz(overrides) {
  const {state, name, number, birth, expiry, optionalData} = createFields(overrides);
  const firstLine = padField(`ID${state}${number}${optionalData}`, 30);
  const composite = computeCheckDigit(firstLine.slice(5) + birth + expiry);
  return [firstLine, padField(`${birth}M${expiry}${state}`, 29) + composite, padField(name, 30)];
}
