import {useOnboardingPrompt, useOwnVisits} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  EmptyState,
  Page,
  PagedList,
  UnderlineTabs,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {OwnVisitRow} from './OwnVisitRow.jsx';
import {SetupCard} from './SetupCard.jsx';

export function VisitsPage() {
  const {t} = useTranslation();
  const {tabs, list, emptyState} = useOwnVisits();
  const prompt = useOnboardingPrompt();
  const bookAction = {label: t('visits.book'), to: getPath('BookVisit')};

  return (
    <Page
      isNarrow
      title={t('visits.title')}
      actions={list.items.length > 0 && <ActionButton icon="plus" {...bookAction} />}
    >
      {prompt && <SetupCard prompt={prompt} />}
      <Card pt="sm">
        <UnderlineTabs label={t('visits.title')} {...tabs}>
          <PagedList
            list={list}
            renderItem={visit => <OwnVisitRow visit={visit} />}
            emptyState={
              <EmptyState {...emptyState} isCompact={prompt !== null} action={bookAction} />
            }
          />
        </UnderlineTabs>
      </Card>
    </Page>
  );
}
