import {TextField} from './TextField.jsx';

/** The browser's own time picker. The value is HH:mm, or '' while incomplete. */
export function TimeField(props) {
  return <TextField type="time" {...props} />;
}
