import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';

export function Card({onPress, style, ...viewProps}) {
  const styles = useStyles(createStyles);
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({colors, spacing, radius}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
