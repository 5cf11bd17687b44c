import {Button, Group, Text} from '@mantine/core';
import {useQueueItems} from '@portico/client/offline';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, IconButton, ListRow, RowList} from '../../components/index.js';
import {ActivityFormDialog} from '../activities/ActivityFormDialog.jsx';
import {LeaveDialog} from '../leave/LeaveDialog.jsx';

export function QueueItemList({kind}) {
  const {t} = useTranslation();
  const {items, discarding} = useQueueItems(kind);
  const [editedItem, setEditedItem] = useState(null);
  const EditDialog = editedItem?.kind === 'leave' ? LeaveDialog : ActivityFormDialog;

  function renderItem(item) {
    const {id, icon, tone, title, subtitle, text, chip, refusalText} = item;
    const rowProps = {icon, tone, title, subtitle, chip, caption: text};
    const discardItem = () => discarding.open(item);
    if (!refusalText) {
      return (
        <ListRow
          key={id}
          {...rowProps}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={t('offline.discard')}
              onClick={discardItem}
            />
          }
        />
      );
    }
    return (
      <ListRow key={id} {...rowProps}>
        <Text c="danger">{refusalText}</Text>
        <Group gap="sm" mt="sm">
          <Button size="sm" variant="light" onClick={() => setEditedItem(item)}>
            {t('common.edit')}
          </Button>
          <Button size="sm" variant="subtle" color="danger" onClick={discardItem}>
            {t('offline.discard')}
          </Button>
        </Group>
      </ListRow>
    );
  }

  return (
    <>
      <RowList>{items.map(renderItem)}</RowList>
      <ConfirmDialog confirmation={discarding} />
      {editedItem && <EditDialog queueItemId={editedItem.id} onClose={() => setEditedItem(null)} />}
    </>
  );
}
