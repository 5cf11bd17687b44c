import {Stack, Text} from '@mantine/core';
import {ActionButton} from '../buttons/ActionButton.jsx';
import {Illustration} from '../display/Illustration.jsx';

export function EmptyState({
  illustration,
  title,
  titleComponent = 'h2',
  message,
  action,
  isCompact = false,
}) {
  return (
    <Stack align="center" ta="center" gap="xs" maw="26rem" mx="auto" py={isCompact ? 'sm' : 'xxl'}>
      {illustration && <Illustration name={illustration} width={isCompact ? 120 : 200} />}
      {title && (
        <Text component={titleComponent} variant={isCompact ? 'label' : 'title'} mt="sm">
          {title}
        </Text>
      )}
      {message && (
        <Text variant={isCompact ? 'caption' : undefined} c="dimmed" style={{textWrap: 'balance'}}>
          {message}
        </Text>
      )}
      {action && <ActionButton variant={isCompact ? 'light' : 'filled'} mt="md" {...action} />}
    </Stack>
  );
}
