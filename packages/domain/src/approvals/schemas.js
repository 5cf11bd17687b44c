import {array, object} from 'yup';
import {
  enumField,
  nameField,
  numberField,
  pageQuerySchema,
  textField,
  uuidField,
} from '../validation/index.js';
import {
  APPROVAL_SUBJECTS,
  DECISIONS,
  MAX_APPROVAL_LEVELS,
  MAX_APPROVERS_PER_LEVEL,
  MAX_DECISION_COMMENT_LENGTH,
  MAX_LEVEL_NAME_LENGTH,
  RELATIVE_LEVEL_KINDS,
} from './catalogue.js';

export const approvalSubjectSchema = object({subject: enumField(APPROVAL_SUBJECTS).required()});

export const approvalListQuerySchema = pageQuerySchema.shape({
  subject: enumField(APPROVAL_SUBJECTS),
  view: enumField(['pending', 'decided']).default('pending'),
});

export const decisionSchema = object({
  decision: enumField(DECISIONS).required(),
  comment: textField(MAX_DECISION_COMMENT_LENGTH)
    .nullable()
    .default(null)
    .when('decision', {is: 'rejected', then: comment => comment.required()}),
  level: numberField(1, MAX_APPROVAL_LEVELS).integer(),
  approvalRound: numberField(1, Number.MAX_SAFE_INTEGER).integer(),
});

export function createChainSchema(subject) {
  const levelSchema = object({
    kind: enumField([RELATIVE_LEVEL_KINDS[subject], 'people']).required(),
    name: nameField(MAX_LEVEL_NAME_LENGTH).nullable().default(null),
    approverIds: array(uuidField().required())
      .default([])
      .when('kind', {
        is: 'people',
        then: ids => ids.min(1).max(MAX_APPROVERS_PER_LEVEL),
        otherwise: ids => ids.max(0),
      }),
  });
  return object({levels: array(levelSchema.required()).min(1).max(MAX_APPROVAL_LEVELS).required()});
}
