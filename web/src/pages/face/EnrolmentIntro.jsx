import {Stack, Text} from '@mantine/core';
import {Illustration} from '../../components/index.js';

export function EnrolmentIntro({content: {illustration, title, message}}) {
  return (
    <Stack align="center" ta="center" gap="sm" aria-live="polite" style={{textWrap: 'balance'}}>
      {illustration && <Illustration name={illustration} width={200} />}
      <Text component="h2" variant="display">
        {title}
      </Text>
      <Text c="dimmed">{message}</Text>
    </Stack>
  );
}
