import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  ListCard,
  ListRow,
  ListSkeleton,
  SectionHeader,
} from '../../components/index.js';
import {GateEventRow} from '../gate/GateEventRow.js';

export function GateActivity({list}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const action = {label: t('common.seeAll'), onPress: () => navigation.navigate('GateLog')};
  return (
    <>
      <SectionHeader title={t('overview.gateActivity')} action={action} />
      {list.isLoading && <ListSkeleton rowCount={2} />}
      {list.error && !list.firstPage && (
        <ErrorState isCompact error={list.error} onRetry={list.refetch} />
      )}
      {list.firstPage && (
        <ListCard>
          {list.items.map(event => (
            <GateEventRow key={event.id} event={event} />
          ))}
          {list.isEmpty && (
            <ListRow
              icon="door-open"
              tone="neutral"
              title={t('gate.log.emptyTitle')}
              subtitle={t('gate.log.emptyMessage')}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
