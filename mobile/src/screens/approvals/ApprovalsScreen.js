import {useApprovalInbox} from '@portico/client/approvals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  EmptyState,
  FilterChips,
  ListRow,
  PagedList,
  Screen,
  TabHeader,
  Toolbar,
  UnderlineTabs,
} from '../../components/index.js';

export function ApprovalsScreen({navigation}) {
  const {t} = useTranslation();
  const [chosenSubject, setChosenSubject] = useState();
  const inbox = useApprovalInbox(chosenSubject);
  const emptyAction = inbox.view === 'pending' && {
    label: t('approvals.inbox.seePastDecisions'),
    variant: 'tonal',
    onPress: () => inbox.setView('decided'),
  };

  function renderItem({title, subtitle, caption, chip, params}) {
    return (
      <ListRow
        leading={<Avatar name={title} />}
        title={title}
        subtitle={subtitle}
        caption={caption}
        chip={chip}
        onPress={() => navigation.navigate('ApprovalDetail', params)}
      />
    );
  }

  return (
    <Screen
      header={<TabHeader title={t('approvals.title')} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <UnderlineTabs
          options={inbox.subjectOptions}
          value={inbox.subject}
          onChange={setChosenSubject}
        />
        <FilterChips options={inbox.viewOptions} value={inbox.view} onChange={inbox.setView} />
      </Toolbar>
      <PagedList
        list={inbox.list}
        renderItem={renderItem}
        emptyState={<EmptyState {...inbox.emptyState} action={emptyAction} />}
      />
    </Screen>
  );
}
