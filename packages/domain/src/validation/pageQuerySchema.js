import {object} from 'yup';
import {numberField, textField} from './fields.js';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_LENGTH = 1000;

/** The query of every paginated list. Extend it with `.shape({...})`. */
export const pageQuerySchema = object({
  cursor: textField(MAX_CURSOR_LENGTH),
  limit: numberField(1, MAX_PAGE_SIZE).integer().default(DEFAULT_PAGE_SIZE),
});
