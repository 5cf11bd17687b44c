import {useOnboardingPrompt, useOwnVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  TabHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';
import {OwnVisitCard} from './OwnVisitCard.js';
import {SetupCard} from './SetupCard.js';

export function VisitsScreen({navigation}) {
  const {t} = useTranslation();
  const {tabs, list, emptyState, isUpcoming} = useOwnVisits();
  const prompt = useOnboardingPrompt();
  const showsPrompt = isUpcoming && prompt !== null;
  const bookAction = {label: t('visits.book'), onPress: () => navigation.navigate('BookVisit')};

  return (
    <Screen
      header={<TabHeader title={t('visits.title')} />}
      floatingAction={list.items.length > 0 && <FloatingButton {...bookAction} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs {...tabs} />
      </Toolbar>
      <PagedList
        list={list}
        isGrouped={false}
        header={showsPrompt && <SetupCard prompt={prompt} />}
        renderItem={visit => <OwnVisitCard visit={visit} />}
        emptyState={
          <EmptyState
            {...emptyState}
            isCompact={showsPrompt}
            action={{...bookAction, variant: showsPrompt ? 'outlined' : 'filled'}}
          />
        }
      />
    </Screen>
  );
}
