import {Progress, Stack, Text} from '@mantine/core';
import {useFaceAttempt} from '@portico/client/security';
import {DetailRow, Notice, QueryView} from '../../../components/index.js';
import {PhotoComparison} from './PhotoComparison.jsx';

export function AttemptDetails({attemptId}) {
  const {query, attempt} = useFaceAttempt(attemptId);
  return (
    <QueryView query={query}>
      {() => (
        <Stack>
          <Text c="dimmed">{attempt.subtitle}</Text>
          <PhotoComparison photos={attempt.photos} />
          <Notice
            tone={attempt.chip.tone}
            icon={attempt.chip.icon}
            title={attempt.chip.label}
            message={attempt.reason}
          />
          {attempt.scores.map(({label, text, fraction, tone}) => (
            <Stack key={label} gap="xs">
              <DetailRow label={label} value={text} />
              <Progress value={fraction * 100} color={tone} aria-label={label} />
            </Stack>
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
