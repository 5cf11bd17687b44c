import {useHostedVisit} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  ConfirmationSheet,
  DetailSkeleton,
  QueryView,
  Screen,
  StackHeader,
  StatusChip,
} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';
import {ApprovalProgress} from '../approvals/ApprovalProgress.js';
import {HostedVisitActions} from './HostedVisitActions.js';
import {VisitRequestDetails} from './VisitRequestDetails.js';

export function HostedVisitDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {id} = route.params;
  const {query, canDecide, ...hostedVisit} = useHostedVisit(id);
  const {visit, actions} = hostedVisit;
  const statusChip = visit && (
    <View style={{marginRight: spacing.sm}}>
      <StatusChip {...visit.chip} />
    </View>
  );
  const decideButton = (
    <Button
      label={t('visits.actions.decide')}
      onPress={() => navigation.navigate('ApprovalDetail', {subject: 'visit', id})}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('visits.visit')} trailing={statusChip} />}
      footer={canDecide && decideButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <VisitRequestDetails visit={visit} />
            <HostedVisitActions {...hostedVisit} />
            <ApprovalProgress progress={visit.progress} />
          </>
        )}
      </QueryView>
      {actions.map(({name, confirmation}) => (
        <ConfirmationSheet key={name} confirmation={confirmation} />
      ))}
    </Screen>
  );
}
