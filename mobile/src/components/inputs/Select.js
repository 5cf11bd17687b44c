import {joinDetails} from '@portico/client/format';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {MAX_FONT_SCALE, useStyles, useTheme} from '../../theme/index.js';
import {Icon} from '../display/Icon.js';
import {ListRow} from '../lists/ListRow.js';
import {createControlStyles} from './createControlStyles.js';
import {FieldFrame} from './FieldFrame.js';

function renderOption(option, isSelected) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      trailing={isSelected && <Icon name="check" size={20} color="primary" />}
    />
  );
}

export function Select({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  hint,
  accessibilityLabel = label,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const controlStyles = useStyles(createControlStyles);
  const styles = useStyles(createStyles);
  // Dropdown mutates its options, and treats one whose valueField is null as no selection.
  const keyedOptions = useMemo(
    () => options.map(option => ({...option, key: String(option.value)})),
    [options],
  );
  const selectedOption = keyedOptions.find(option => option.value === value);

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Dropdown
        data={keyedOptions}
        labelField="label"
        valueField="key"
        value={selectedOption}
        onChange={option => onChange(option.value)}
        onFocus={Keyboard.dismiss}
        placeholder={placeholder ?? t('common.select')}
        accessibilityLabel={joinDetails(accessibilityLabel, selectedOption?.label)}
        testID={`select ${accessibilityLabel}`}
        autoScroll={false}
        inverted={false}
        renderItem={renderOption}
        renderRightIcon={() => <Icon name="chevron-down" size={22} color="textSecondary" />}
        activeColor={colors.primaryTint}
        style={[controlStyles.outline, error && controlStyles.invalid]}
        containerStyle={styles.menu}
        itemContainerStyle={styles.option}
        selectedTextProps={{maxFontSizeMultiplier: MAX_FONT_SCALE}}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
      />
    </FieldFrame>
  );
}

const createStyles = ({colors, spacing, radius, typography}) => ({
  // The padding is on the text because only the text row of a Dropdown is pressable.
  value: {...typography.body, paddingVertical: spacing.md, color: colors.text},
  placeholder: {color: colors.textSecondary},
  menu: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(4, 11, 17, 0.18)',
  },
  option: {paddingHorizontal: spacing.md},
});
