import {Card, ProgressBar, Text} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';

export function BalanceCard({balance}) {
  const styles = useStyles(createStyles);
  const {name, remainingText, yearlyText, pendingText, summaryText, fraction, tone} = balance;
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {name}
      </Text>
      <Text variant="title">
        {remainingText}{' '}
        <Text variant="caption" color="textSecondary">
          {yearlyText}
        </Text>
      </Text>
      <ProgressBar fraction={fraction} tone={tone} accessibilityLabel={summaryText} />
      {pendingText && (
        <Text variant="caption" color="warning">
          {pendingText}
        </Text>
      )}
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  card: {minWidth: 100, flexGrow: 1, gap: spacing.xs, padding: spacing.md},
});
