import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton.js';
import {TextBox} from '../inputs/TextBox.js';

export function SearchField({value, onChangeText, placeholder, ...inputProps}) {
  const {t} = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      accessibilityLabel={t('mobile.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextBox
      role="searchbox"
      icon="magnify"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}
