import {MAX_YEAR, MIN_YEAR} from '@portico/domain/validation';
import {TextField} from './TextField.jsx';

/** The browser's own date picker. The value is YYYY-MM-DD, or '' while incomplete. */
export function DateField({minDate, maxDate, ...props}) {
  return (
    <TextField
      type="date"
      min={minDate || `${MIN_YEAR}-01-01`}
      max={maxDate || `${MAX_YEAR}-12-31`}
      {...props}
    />
  );
}
