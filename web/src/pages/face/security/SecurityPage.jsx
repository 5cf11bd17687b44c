import {useSecurityTabs} from '@portico/client/security';
import {useTranslation} from 'react-i18next';
import {useNavigate, useParams} from 'react-router';
import {Card, Page, UnderlineTabs} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {BlocksTab} from '../../visits/BlocksTab.jsx';
import {IdReviewsTab} from '../../visits/IdReviewsTab.jsx';
import {AttemptsTab} from './AttemptsTab.jsx';
import {DuplicatesTab} from './DuplicatesTab.jsx';
import {LocksTab} from './LocksTab.jsx';
import {ResetsTab} from './ResetsTab.jsx';
import {WebcamsTab} from './WebcamsTab.jsx';

const TAB_PANELS = {
  attempts: <AttemptsTab />,
  locks: <LocksTab />,
  duplicates: <DuplicatesTab />,
  webcams: <WebcamsTab />,
  resets: <ResetsTab />,
  idReviews: (
    <Card>
      <IdReviewsTab />
    </Card>
  ),
  blocks: (
    <Card>
      <BlocksTab />
    </Card>
  ),
};

export function SecurityPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const tabs = useSecurityTabs(useParams().tab);
  const selectTab = tab => navigate(getPath('Security', {tab}), {replace: true});

  return (
    <Page title={t('security.title')} subtitle={t('security.subtitle')}>
      <UnderlineTabs label={t('security.title')} {...tabs} onChange={selectTab}>
        {TAB_PANELS[tabs.value]}
      </UnderlineTabs>
    </Page>
  );
}
