import {Text} from '@mantine/core';
import {useVisitCard} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {EmptyState, FullScreenPage, QueryView} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {QrCard} from './QrCard.jsx';

export function VisitCardPage() {
  const {t} = useTranslation();
  const {id} = useParams();
  const {query, card} = useVisitCard(id);
  const visitPath = getPath('VisitDetail', {id});

  if (!card) {
    return (
      <FullScreenPage title={t('visits.card.title')} closeTo={visitPath} isCentred>
        <QueryView query={query}>
          {() => (
            <EmptyState
              illustration="visits"
              title={t('visits.card.unavailableTitle')}
              message={t('visits.card.unavailableMessage')}
              action={{label: t('visits.card.openVisit'), to: visitPath}}
            />
          )}
        </QueryView>
      </FullScreenPage>
    );
  }
  return (
    <FullScreenPage title={t('visits.card.title')} closeTo={visitPath} variant="brand" width={420}>
      <QrCard card={card} />
      <Text ta="center" px="md">
        {t('visits.card.browserHint')}
      </Text>
    </FullScreenPage>
  );
}
