import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PeriodSwitcher} from '../../components/index.js';
import {OptionTile} from './OptionTile.js';

export function DatePicker({picker}) {
  const {t} = useTranslation();

  return (
    <View>
      <PeriodSwitcher {...picker.pageSwitcher} />
      <View role="radiogroup" accessibilityLabel={t('common.date')} style={styles.days}>
        {picker.options.map(day => (
          <OptionTile
            key={day.value}
            text={day.text}
            caption={day.caption}
            accessibilityLabel={day.label}
            isSelected={day.value === picker.date}
            onPress={() => picker.selectDate(day.value)}
            style={styles.day}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The widest gap that leaves each day 44 pt on a 360 pt screen.
  days: {flexDirection: 'row', gap: 3},
  day: {flex: 1},
});
