import {randomInt} from 'node:crypto';
import {
  DEFAULT_LANGUAGE,
  MAX_SIGN_IN_CODE_ATTEMPTS,
  preferencesSchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {validateInput} from '@portico/domain/validation';

export function describeAccount(fake, person) {
  return Object.assign({...person}, ...fake.hooks.describePerson.map(hook => hook(person)));
}

function findOrCreatePerson(fake, {email, language = DEFAULT_LANGUAGE}) {
  const existingPerson = fake.state.people.find(person => person.email === email);
  if (existingPerson) return existingPerson;
  const person = {
    id: fake.createId(),
    email,
    orgId: null,
    kind: null,
    roles: [],
    name: null,
    phone: null,
    company: null,
    employeeNumber: null,
    managerId: null,
    faceStatus: 'none',
    active: true,
    language,
    mutedCategories: [],
    joinedAt: null,
    deletionRequest: null,
  };
  fake.state.people.push(person);
  return person;
}

function consumeSignInCode({state}, {email, code}) {
  const storedCode = state.signInCodes.get(email);
  if (!storedCode) throw new ApiError('CODE_EXPIRED', 'code has expired or was already used');
  if (storedCode.remainingAttempts === 0) {
    throw new ApiError('CODE_ATTEMPTS_EXCEEDED', 'code has no attempts left');
  }
  if (storedCode.code !== code) {
    storedCode.remainingAttempts -= 1;
    const {remainingAttempts} = storedCode;
    throw new ApiError('CODE_INCORRECT', 'code does not match', {remainingAttempts});
  }
  state.signInCodes.delete(email);
}

export function registerAccountRoutes(fake) {
  const state = Object.assign(fake.state, {people: [], signInCodes: new Map()});

  fake.addRoute('GET /health', 'public', () => ({status: 'ok'}));

  fake.addRoute('POST /auth/code', 'public', ({body}) => {
    state.signInCodes.set(validateInput(requestCodeSchema, body).email, {
      code: String(randomInt(100000, 1000000)),
      remainingAttempts: MAX_SIGN_IN_CODE_ATTEMPTS,
    });
  });

  fake.addRoute('POST /auth/verify', 'public', ({body}) => {
    const input = validateInput(verifyCodeSchema, body);
    consumeSignInCode(fake, input);
    const person = findOrCreatePerson(fake, input);
    const token = `ps_${fake.createId()}`;
    state.callersByToken.set(token, {actor: person, deviceId: input.deviceId, token});
    return {token, person: describeAccount(fake, person)};
  });

  fake.addRoute('POST /auth/sign-out', 'account', ({token}) => {
    state.callersByToken.delete(token);
  });

  fake.addRoute('GET /me', 'account', ({actor}) => describeAccount(fake, actor));

  fake.addRoute('PATCH /me/preferences', 'account', ({actor, body}) =>
    describeAccount(fake, Object.assign(actor, validateInput(preferencesSchema, body))),
  );
}
