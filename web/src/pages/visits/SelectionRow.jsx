import {Box, Group, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/index.js';

/** Shows a choice that has been made. With `onChange`, it offers to make another. */
export function SelectionRow({leading, title, subtitle, changeLabel, onChange, autoFocus}) {
  const {t} = useTranslation();

  return (
    <Group gap="md" wrap="nowrap">
      {leading}
      <Box flex={1} miw={0}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" c="dimmed">
          {subtitle}
        </Text>
      </Box>
      {onChange && (
        <ActionButton
          variant="subtle"
          px="md"
          label={t('visits.booking.change')}
          aria-label={changeLabel}
          autoFocus={autoFocus}
          onClick={onChange}
        />
      )}
    </Group>
  );
}
