import {View} from 'react-native';
import {Switch} from 'react-native-switch';
import {useTheme} from '../../theme/index.js';
import {ListRow} from '../lists/ListRow.js';
import {FieldFrame} from './FieldFrame.js';

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({label, hint, error, icon, tone, value, onChange}) {
  const {colors} = useTheme();
  const indicator = (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        accessible={false}
        circleSize={22}
        barHeight={28}
        switchWidthMultiplier={2.2}
        switchLeftPx={2.2}
        switchRightPx={2.2}
        circleBorderWidth={0}
        renderActiveText={false}
        renderInActiveText={false}
        backgroundActive={colors.primary}
        backgroundInactive={colors.border}
        circleActiveColor={colors.onPrimary}
        circleInActiveColor={colors.textSecondary}
        circleActiveBorderColor={colors.primary}
        circleInactiveBorderColor={colors.border}
      />
    </View>
  );

  return (
    <FieldFrame error={error}>
      <ListRow
        role="switch"
        aria-checked={value}
        accessibilityLabel={label}
        accessibilityHint={hint}

        icon={icon}
        tone={tone}
        title={label}
        subtitle={hint}
        trailing={indicator}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
}
