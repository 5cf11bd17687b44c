import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components/index.js';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';

/** A partial or absent day. Pressing it opens the regularisation form for that day. */
export function FaultyDayRow({day}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      icon={day.chip.icon}
      tone={day.chip.tone}
      title={day.title}
      subtitle={day.subtitle}
      aria-label={`${t('regularisation.actionFor', {date: day.title})}. ${day.subtitle}`}
      trailing={
        !isNarrow && (
          <Text variant="label" color="primary">
            {t('regularisation.action')}
          </Text>
        )
      }
      onPress={() => navigation.navigate('RegularisationForm', {draft: day.draft})}
    />
  );
}
