import {Image, StyleSheet, View} from 'react-native';
import {Column, Icon, Row, Text} from '../../../components/index.js';
import {useStyles} from '../../../theme/index.js';

export function PhotoComparison({photos}) {
  const styles = useStyles(createStyles);
  return (
    <Row align="flex-start">
      {photos.map(({uri, label, placeholder}) => (
        <Column key={label} gap="xs" style={styles.column}>
          <View style={styles.frame}>
            {uri ? (
              // The whole frame stays visible: the edge of a print or a screen is the evidence.
              <Image
                source={{uri}}
                alt={label}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <>
                <Icon name="image-off-outline" color="textSecondary" />
                <Text variant="caption" color="textSecondary" align="center">
                  {placeholder}
                </Text>
              </>
            )}
          </View>
          <Text variant="smallLabel" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  column: {flex: 1},
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
});
