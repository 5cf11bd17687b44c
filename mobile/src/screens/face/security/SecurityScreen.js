import {useSecurityTabs} from '@portico/client/security';
import {useTranslation} from 'react-i18next';
import {Screen, StackHeader, Toolbar, UnderlineTabs} from '../../../components/index.js';
import {BlocksTab} from '../../visits/BlocksTab.js';
import {IdReviewsTab} from '../../visits/IdReviewsTab.js';
import {AttemptsTab} from './AttemptsTab.js';
import {DuplicatesTab} from './DuplicatesTab.js';
import {LocksTab} from './LocksTab.js';
import {ResetsTab} from './ResetsTab.js';
import {WebcamsTab} from './WebcamsTab.js';

const TAB_COMPONENTS = {
  attempts: AttemptsTab,
  locks: LocksTab,
  duplicates: DuplicatesTab,
  webcams: WebcamsTab,
  resets: ResetsTab,
  idReviews: IdReviewsTab,
  blocks: BlocksTab,
};

export function SecurityScreen({route, navigation}) {
  const {t} = useTranslation();
  const tabs = useSecurityTabs(route.params?.tab);
  const SelectedTab = TAB_COMPONENTS[tabs.value];

  return (
    <Screen
      header={<StackHeader title={t('security.title')} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...tabs} onChange={tab => navigation.setParams({tab})} />
      </Toolbar>
      <SelectedTab />
    </Screen>
  );
}
