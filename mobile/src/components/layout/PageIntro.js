import {useIsShort} from '../../hooks/useIsShort.js';
import {useStyles} from '../../theme/index.js';
import {Illustration} from '../display/Illustration.js';
import {Text} from '../display/Text.js';
import {Column} from './Column.js';

export function PageIntro({illustration, title, message}) {
  const styles = useStyles(createStyles);
  const isShort = useIsShort();
  const align = illustration ? 'center' : undefined;

  return (
    <Column gap="sm" style={styles.intro}>
      {illustration && <Illustration name={illustration} width={isShort ? 120 : 192} />}
      <Text role="heading" variant={isShort ? 'title' : 'display'} align={align}>
        {title}
      </Text>
      <Text color="textSecondary" align={align}>
        {message}
      </Text>
    </Column>
  );
}

const createStyles = ({spacing}) => ({
  intro: {marginBottom: spacing.md},
});
