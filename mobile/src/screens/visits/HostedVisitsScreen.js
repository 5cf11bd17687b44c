import {useAction} from '@portico/client/forms';
import {useOrganisationCode} from '@portico/client/organisation';
import {useServices} from '@portico/client/services';
import {useHostedVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  StackHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {HostedVisitRow} from './HostedVisitRow.js';

export function HostedVisitsScreen() {
  const {t} = useTranslation();
  const {files} = useServices();
  const {shareText} = useOrganisationCode();
  const {tabs, list, emptyState} = useHostedVisits();
  const sharing = useAction(() => files.shareText(shareText));
  const inviteAction = {
    label: t('visits.hosted.inviteTitle'),
    icon: 'share-variant-outline',
    onPress: sharing.run,
  };

  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.HostedVisits')} />}
      floatingAction={list.items.length > 0 && <FloatingButton {...inviteAction} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...tabs} />
      </Toolbar>
      <PagedList
        list={list}
        renderItem={visit => <HostedVisitRow visit={visit} />}
        emptyState={<EmptyState {...emptyState} action={inviteAction} />}
      />
    </Screen>
  );
}
