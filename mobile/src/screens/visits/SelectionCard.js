import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListRow} from '../../components/index.js';

/** Shows a choice that has been made. With `onChange`, it offers to make another. */
export function SelectionCard({changeLabel, onChange, ...rowProps}) {
  const {t} = useTranslation();
  const changeButton = (
    <Button
      label={t('visits.booking.change')}
      accessibilityLabel={changeLabel}
      variant="text"
      isCompact
      onPress={onChange}
    />
  );

  return (
    <ListCard>
      <ListRow {...rowProps} trailing={onChange && changeButton} />
    </ListCard>
  );
}
