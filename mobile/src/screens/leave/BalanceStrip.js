import {describeBalance} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Notice} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';
import {BalanceCard} from './BalanceCard.js';
import {BalanceSkeleton} from './BalanceSkeleton.js';

/** Shows no error of its own: the calendar and the list below it fail with it and offer a retry. */
export function BalanceStrip({query}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const balances = query.currentData?.items.map(describeBalance);
  if (!balances) return query.isFetching ? <BalanceSkeleton /> : null;
  if (balances.length === 0) return <Notice message={t('leave.balance.none')} />;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.cards}
    >
      {balances.map(balance => (
        <BalanceCard key={balance.typeId} balance={balance} />
      ))}
    </ScrollView>
  );
}

const createStyles = ({spacing}) => ({
  // The negative margin lets the cards scroll to the edges of the screen.
  scrollView: {marginHorizontal: -spacing.lg},
  cards: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg},
});
