import {Group} from '@mantine/core';
import {useFaceSettings} from '@portico/client/face';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {Card, ConfirmDialog, Notice, Page, ProfileCard, QueryView} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {ActionButtons} from './ActionButtons.jsx';
import {PointList} from './PointList.jsx';
import {WebcamNotice} from './WebcamNotice.jsx';

export function FaceSettingsPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {query, ownFace, resetNotice, terms, actions, withdrawal} = useFaceSettings({
    openEnrolment: () => navigate(getPath('FaceEnrolment')),
  });

  return (
    <Page title={t('face.settings.title')} backTo={getPath('Settings')} isNarrow>
      <QueryView query={query}>
        {() => (
          <>
            <ProfileCard
              name={ownFace.name}
              subtitle={ownFace.statusText}
              imageUri={ownFace.portrait}
              chips={[ownFace.chip]}
            />
            {resetNotice && <Notice title={resetNotice.title} message={resetNotice.message} />}
            <WebcamNotice />
            <Card title={t('face.settings.consent')} description={ownFace.consentText}>
              <Group gap="sm">
                <ActionButtons actions={actions} />
              </Group>
            </Card>
            <PointList title={t('face.settings.terms')} points={terms} />
          </>
        )}
      </QueryView>
      <ConfirmDialog confirmation={withdrawal} />
    </Page>
  );
}
