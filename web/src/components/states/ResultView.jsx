import {Stack, Text} from '@mantine/core';
import {ResultAnimation} from './ResultAnimation.jsx';

export function ResultView({status, title, message, children}) {
  return (
    <Stack>
      <Stack align="center" ta="center" gap="sm" mb="sm" role="alert">
        <ResultAnimation status={status} />
        <Text component="h2" variant="display" maw="100%" style={{textWrap: 'balance'}}>
          {title}
        </Text>
        {message && <Text c="dimmed">{message}</Text>}
      </Stack>
      {children}
    </Stack>
  );
}
