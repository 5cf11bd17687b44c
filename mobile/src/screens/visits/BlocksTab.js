import {useBlockList, useUnblocking} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  ConfirmationSheet,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
} from '../../components/index.js';

export function BlocksTab() {
  const {t} = useTranslation();
  const list = useBlockList();
  const unblocking = useUnblocking();

  function renderBlock(block) {
    const {visitorName: name, reason, dateText} = block;
    const unblockButton = (
      <IconButton
        icon="lock-open-variant-outline"
        color="primary"
        accessibilityLabel={t('visits.blocks.unblockNamed', {name})}
        onPress={() => unblocking.open(block)}
      />
    );
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={reason}
        caption={`${t('visits.blocks.since')} ${dateText}`}
        trailing={unblockButton}
      />
    );
  }

  return (
    <>
      <PagedList
        list={list}
        renderItem={renderBlock}
        emptyState={
          <EmptyState
            illustration="security"
            title={t('visits.blocks.emptyTitle')}
            message={t('visits.blocks.emptyMessage')}
          />
        }
      />
      <ConfirmationSheet confirmation={unblocking} />
    </>
  );
}
