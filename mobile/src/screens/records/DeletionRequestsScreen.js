import {useDeletionRequests} from '@portico/client/privacy';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ChipList,
  ConfirmationSheet,
  DetailRow,
  EmptyState,
  IconDisc,
  ListRow,
  Notice,
  PagedList,
  Screen,
  StackHeader,
} from '../../components/index.js';

export function DeletionRequestsScreen({navigation}) {
  const {t} = useTranslation();
  const {explanation, list, hasOpenRequests, confirmation} = useDeletionRequests();
  const exportAction = {
    label: t('navigation.screens.Exports'),
    onPress: () => navigation.navigate('Exports'),
  };

  function renderRequest(request) {
    const {isOpen, title, personEmail, requestedText, chip} = request;
    return (
      <Card>
        <ListRow
          isPadded={false}
          leading={
            isOpen ? (
              <Avatar name={title} />
            ) : (
              <IconDisc icon="account-off-outline" tone="neutral" />
            )
          }
          title={title}
          subtitle={personEmail}
        >
          <ChipList chips={[chip]} />
        </ListRow>
        <DetailRow label={t('privacy.requests.requested')} value={requestedText} />
        {isOpen && (
          <Button
            label={t('privacy.requests.deleteNow')}
            variant="tonal"
            tone="danger"
            isCompact
            onPress={() => confirmation.open(request)}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.DeletionRequests')} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        list={list}
        isGrouped={false}
        header={hasOpenRequests && <Notice message={explanation} action={exportAction} />}
        renderItem={renderRequest}
        emptyState={
          <EmptyState
            illustration="security"
            title={t('privacy.requests.emptyTitle')}
            message={t('privacy.requests.emptyMessage')}
          />
        }
      />
      <ConfirmationSheet confirmation={confirmation} />
    </Screen>
  );
}
