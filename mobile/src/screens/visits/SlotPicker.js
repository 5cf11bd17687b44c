import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FieldFrame, Notice, Skeleton, UnderlineTabs} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';
import {OptionTile} from './OptionTile.js';

export function SlotPicker({picker}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  function renderSlots() {
    if (picker.isLoading) return <Skeleton height={208} radius={12} />;
    if (picker.loadErrorText) {
      const retryAction = {label: t('common.retry'), onPress: picker.retry};
      return <Notice tone="danger" message={picker.loadErrorText} action={retryAction} />;
    }
    if (picker.options.length === 0) return <Notice message={t('visits.booking.noSlots')} />;
    return (
      <>
        <UnderlineTabs {...picker.tabs} />
        <View role="radiogroup" style={styles.grid}>
          {picker.options.map(({value, label}) => (
            <View key={value} style={styles.cell}>
              <OptionTile
                text={label}
                isSelected={value === picker.value}
                onPress={() => picker.onChange(value)}
              />
            </View>
          ))}
        </View>
      </>
    );
  }

  return (
    <FieldFrame label={t('visits.booking.time')} hint={picker.hint} error={picker.error}>
      {renderSlots()}
    </FieldFrame>
  );
}

const createStyles = ({spacing}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
    marginTop: spacing.xs,
  },
  cell: {width: '25%', padding: spacing.xs},
});
