import {useFaceSettings} from '@portico/client/face';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ConfirmationSheet,
  DetailRow,
  DetailSkeleton,
  Notice,
  ProfileCard,
  QueryView,
  Screen,
  SectionHeader,
  StackHeader,
  StatusChip,
} from '../../components/index.js';
import {ActionButtons} from './ActionButtons.js';
import {PointList} from './PointList.js';

export function FaceSettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {query, ownFace, resetNotice, terms, actions, withdrawal} = useFaceSettings({
    openEnrolment: () => navigation.navigate('FaceEnrolment'),
  });

  return (
    <Screen header={<StackHeader title={t('face.settings.title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <ProfileCard
              name={ownFace.name}
              subtitle={ownFace.statusText}
              imageUri={ownFace.portrait}
            >
              <StatusChip {...ownFace.chip} />
            </ProfileCard>
            {resetNotice && <Notice title={resetNotice.title} message={resetNotice.message} />}
            <Card>
              <DetailRow
                icon="file-sign"
                label={t('face.settings.consent')}
                value={ownFace.consentText}
              />
              <ActionButtons actions={actions} />
            </Card>
            <SectionHeader title={t('face.settings.terms')} />
            <PointList points={terms} />
          </>
        )}
      </QueryView>
      <ConfirmationSheet confirmation={withdrawal} />
    </Screen>
  );
}
