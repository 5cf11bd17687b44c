import {Group, SimpleGrid, Text} from '@mantine/core';
import {approvalsApi, listChainRules} from '@portico/client/approvals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, IconDisc, Page, QueryView} from '../../components/index.js';
import {NextSetupStep} from '../admin/organisation/NextSetupStep.jsx';
import {ChainCard} from './ChainCard.jsx';
import {ChainFormDialog} from './ChainFormDialog.jsx';

export function ApprovalChainsPage() {
  const {t} = useTranslation();
  const query = approvalsApi.useListApprovalChainsQuery();
  const [editedChain, setEditedChain] = useState(null);

  return (
    <Page title={t('approvals.chains.title')} subtitle={t('approvals.chains.subtitle')}>
      <NextSetupStep screen="ApprovalChains" />
      <QueryView query={query}>
        {({items}) => (
          <SimpleGrid cols={{base: 1, lg: 3}} spacing="lg">
            {items.map(chain => (
              <ChainCard key={chain.subject} chain={chain} onEdit={() => setEditedChain(chain)} />
            ))}
          </SimpleGrid>
        )}
      </QueryView>
      <Card title={t('approvals.chains.rulesTitle')}>
        <SimpleGrid cols={{base: 1, sm: 2}} spacing="lg">
          {listChainRules().map(({key, icon, text}) => (
            <Group key={key} gap="md" wrap="nowrap">
              <IconDisc icon={icon} tone="primary" />
              <Text>{text}</Text>
            </Group>
          ))}
        </SimpleGrid>
      </Card>
      {editedChain && <ChainFormDialog chain={editedChain} onClose={() => setEditedChain(null)} />}
    </Page>
  );
}
