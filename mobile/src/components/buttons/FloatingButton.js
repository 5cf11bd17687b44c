import {BUTTON_HEIGHT, SPACING} from '@portico/client/theme';
import {useStyles} from '../../theme/index.js';
import {Button} from './Button.js';

/** The bottom padding with which scrolled content clears the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg;

export function FloatingButton({icon = 'plus', ...buttonProps}) {
  const styles = useStyles(createStyles);
  return <Button icon={icon} style={styles.button} {...buttonProps} />;
}

const createStyles = ({spacing, radius}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.pill,
    boxShadow: '0 6px 16px rgba(0, 70, 130, 0.3)',
  },
});
