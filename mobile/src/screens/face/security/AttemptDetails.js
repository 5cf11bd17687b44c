import {useFaceAttempt} from '@portico/client/security';
import {
  Column,
  DetailRow,
  DetailSkeleton,
  Notice,
  ProgressBar,
  QueryView,
  Text,
} from '../../../components/index.js';
import {PhotoComparison} from './PhotoComparison.js';

export function AttemptDetails({attemptId}) {
  const {query, attempt} = useFaceAttempt(attemptId);
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {() => (
        <Column gap="lg">
          <Text color="textSecondary">{attempt.subtitle}</Text>
          <PhotoComparison photos={attempt.photos} />
          <Notice
            tone={attempt.chip.tone}
            icon={attempt.chip.icon}
            title={attempt.chip.label}
            message={attempt.reason}
          />
          {attempt.scores.map(({label, text, fraction, tone}) => (
            <Column key={label} gap="xs">
              <DetailRow label={label} value={text} />
              <ProgressBar fraction={fraction} tone={tone} accessibilityLabel={label} />
            </Column>
          ))}
        </Column>
      )}
    </QueryView>
  );
}
