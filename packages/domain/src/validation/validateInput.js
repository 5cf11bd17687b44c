import {ValidationError} from 'yup';
import {ApiError} from '../errors/index.js';

const REQUIRED_RULES = ['required', 'optionality', 'nullable'];

function getRuleName({type, params}) {
  if (REQUIRED_RULES.includes(type)) return 'required';
  if (type !== 'min' && type !== 'max') return type;
  if (typeof params.value === 'string') return `${type}Length`;
  return Array.isArray(params.value) ? `${type}Items` : type;
}

/** Keeps a rule's numeric limits and drops the value, which can be sensitive. */
function getRuleParams({params}) {
  const {value, originalValue, ...otherParams} = params;
  return Object.fromEntries(
    Object.entries(otherParams).filter(([, parameter]) => typeof parameter === 'number'),
  );
}

function describeFailure({type, path, params, message}) {
  if (type === 'typeError') return `${path || 'input'} must be of type ${params.type}`;
  return typeof params.value === 'number' ? `${message}, received ${params.value}` : message;
}

/**
 * Returns `input` cast to `schema`, without unknown fields.
 * Throws VALIDATION_FAILED with `details.fields` as `{[path]: {rule, params}}`.
 */
export function validateInput(schema, input) {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    const messages = [];
    for (const failure of error.inner) {
      if (failure.path in fields) continue;
      fields[failure.path] = {rule: getRuleName(failure), params: getRuleParams(failure)};
      messages.push(describeFailure(failure));
    }
    throw new ApiError('VALIDATION_FAILED', messages.join('; '), {fields});
  }
}

/** A VALIDATION_FAILED error for one field, for checks that a schema cannot express. */
export function createFieldError(path, rule, message, params = {}) {
  return new ApiError('VALIDATION_FAILED', message, {fields: {[path]: {rule, params}}});
}
