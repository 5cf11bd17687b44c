import {approvalsApi, listChainRules} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CardListSkeleton,
  Icon,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components/index.js';
import {ChainCard} from './ChainCard.js';

export function ApprovalChainsScreen({navigation}) {
  const {t} = useTranslation();
  const query = approvalsApi.useListApprovalChainsQuery();
  const renderChain = chain => (
    <ChainCard
      key={chain.subject}
      chain={chain}
      onEdit={() => navigation.navigate('ApprovalChainForm', {chain})}
    />
  );

  return (
    <Screen header={<StackHeader title={t('approvals.chains.title')} />} onRefresh={query.refetch}>
      <Text color="textSecondary">{t('approvals.chains.subtitle')}</Text>
      <QueryView query={query} skeleton={<CardListSkeleton />}>
        {({items}) => items.map(renderChain)}
      </QueryView>
      <SectionHeader title={t('approvals.chains.rulesTitle')} />
      <Card>
        {listChainRules().map(({key, icon, text}) => (
          <Row key={key} align="flex-start">
            <Icon name={icon} size={22} color="primary" />
            <Text isFlexible>{text}</Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
