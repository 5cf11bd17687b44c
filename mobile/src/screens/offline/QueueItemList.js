import {useQueueItems} from '@portico/client/offline';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmationSheet,
  IconButton,
  ListCard,
  ListRow,
  Text,
} from '../../components/index.js';
import {useOpenScreen} from '../../navigation/useOpenScreen.js';

const FORM_SCREENS = {activity: 'ActivityForm', leave: 'LeaveForm'};

export function QueueItemList({kind}) {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {items, discarding} = useQueueItems(kind);
  if (items.length === 0) return null;

  function renderItem(item) {
    const {id, icon, tone, title, subtitle, text, chip, refusalText} = item;
    const rowProps = {icon, tone, title, subtitle, chip, caption: text};
    const discardItem = () => discarding.open(item);
    if (!refusalText) {
      const discardButton = (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          accessibilityLabel={t('offline.discard')}
          onPress={discardItem}
        />
      );
      return <ListRow key={id} {...rowProps} trailing={discardButton} />;
    }
    return (
      <ListRow key={id} {...rowProps}>
        <Text color="danger">{refusalText}</Text>
        <ButtonRow>
          <Button
            label={t('offline.discard')}
            variant="outlined"
            tone="danger"
            isCompact
            onPress={discardItem}
          />
          <Button
            label={t('common.edit')}
            variant="tonal"
            isCompact
            onPress={() => openScreen(FORM_SCREENS[item.kind], {queueItemId: id})}
          />
        </ButtonRow>
      </ListRow>
    );
  }

  return (
    <>
      <ListCard>{items.map(renderItem)}</ListCard>
      <ConfirmationSheet confirmation={discarding} />
    </>
  );
}
