import {formatTemperature, formatTimeZone} from '@portico/client/format';
import {organisationApi, useOrganisationClosure} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ConfirmationSheet,
  DetailRow,
  ListSkeleton,
  QueryView,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components/index.js';
import {OrganisationCodeCard} from './OrganisationCodeCard.js';

export function OrganisationScreen({navigation}) {
  const {t} = useTranslation();
  const query = organisationApi.useGetOrganisationQuery();
  const closure = useOrganisationClosure();

  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.Organisation')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {organisation => (
          <>
            <SectionHeader
              title={t('organisation.details')}
              action={{
                label: t('common.edit'),
                onPress: () => navigation.navigate('OrganisationForm', {organisation}),
              }}
            />
            <Card>
              <DetailRow icon="domain" label={t('common.name')} value={organisation.name} />
              <DetailRow
                icon="earth"
                label={t('organisation.fields.timeZone')}
                value={formatTimeZone(organisation.timeZone)}
              />
              <DetailRow
                icon="thermometer"
                label={t('organisation.fields.tempLimit')}
                value={formatTemperature(organisation.tempLimitC)}
              />
            </Card>
            <OrganisationCodeCard />
            <SectionHeader title={t('organisation.close.title')} />
            <Card>
              <Text color="textSecondary">{closure.message}</Text>
              <Button
                label={t('organisation.close.action')}
                variant="tonal"
                tone="danger"
                isCompact
                isDisabled={!closure.canClose}
                onPress={closure.confirmation.open}
              />
            </Card>
          </>
        )}
      </QueryView>
      <ConfirmationSheet confirmation={closure.confirmation} />
    </Screen>
  );
}
