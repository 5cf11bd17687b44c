import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {Column} from '../layout/Column.js';
import {Row} from '../layout/Row.js';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({label, error, hint, children}) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={17} color="danger" />
          <Text variant="caption" color="danger" isFlexible>
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
