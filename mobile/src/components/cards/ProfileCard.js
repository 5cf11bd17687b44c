import {useIsShort} from '../../hooks/useIsShort.js';
import {Avatar} from '../display/Avatar.js';
import {Text} from '../display/Text.js';
import {Column} from '../layout/Column.js';
import {Row} from '../layout/Row.js';
import {Card} from './Card.js';

export function ProfileCard({name, subtitle, imageUri, children}) {
  const isShort = useIsShort();
  return (
    <Card>
      <Column gap="xs" align="center">
        <Avatar name={name} imageUri={imageUri} size={isShort && !imageUri ? 56 : 80} />
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        {Boolean(subtitle) && (
          <Text color="textSecondary" align="center">
            {subtitle}
          </Text>
        )}
      </Column>
      {children && (
        <Row gap="sm" justify="center" isWrapping>
          {children}
        </Row>
      )}
    </Card>
  );
}
