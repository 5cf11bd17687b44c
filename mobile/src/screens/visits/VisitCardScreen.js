import {useVisitCard} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView, Screen, StackHeader, Text} from '../../components/index.js';
import {ThemeOverride} from '../../theme/index.js';
import {QrCard} from './QrCard.js';
import {QrCardSkeleton} from './QrCardSkeleton.js';
import {useFullBrightness} from './useFullBrightness.js';

export function VisitCardScreen({navigation, route}) {
  const {t} = useTranslation();
  const {id} = route.params;
  const {query, card} = useVisitCard(id);
  useFullBrightness(card !== null);

  if (!card) {
    return (
      <Screen header={<StackHeader title={t('visits.card.title')} leading="close" />}>
        <QueryView query={query} skeleton={<QrCardSkeleton />}>
          {() => (
            <EmptyState
              illustration="visits"
              title={t('visits.card.unavailableTitle')}
              message={t('visits.card.unavailableMessage')}
              action={{
                label: t('visits.card.openVisit'),
                onPress: () => navigation.popTo('VisitDetail', {id}),
              }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  // A scanner needs dark modules on a light ground, whatever the theme.
  return (
    <ThemeOverride scheme="light">
      <Screen
        backgroundColor="primary"
        header={<StackHeader title={t('visits.card.title')} leading="close" color="onPrimary" />}
      >
        <QrCard card={card} />
        <Text color="onPrimary" align="center">
          {t('visits.card.hint')}
        </Text>
      </Screen>
    </ThemeOverride>
  );
}
