import {useTranslation} from 'react-i18next';
import {Avatar, Card, EmptyState, FilterChips, ListRow, PagedList} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';

export function InboxList({inbox, selectedId, className}) {
  const {t} = useTranslation();
  const renderItem = ({title, subtitle, caption, chip, params}) => (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={subtitle}
      caption={caption}
      chip={chip}
      to={getPath('ApprovalDetail', params)}
      isSelected={params.id === selectedId}
    />
  );
  const emptyAction = inbox.view === 'pending' && {
    label: t('approvals.inbox.seePastDecisions'),
    variant: 'light',
    onClick: () => inbox.setView('decided'),
  };

  return (
    <Card className={className}>
      <FilterChips
        label={t('approvals.inbox.view')}
        options={inbox.viewOptions}
        value={inbox.view}
        onChange={inbox.setView}
      />
      <PagedList
        list={inbox.list}
        renderItem={renderItem}
        emptyState={
          <EmptyState {...inbox.emptyState} action={emptyAction} isCompact={Boolean(selectedId)} />
        }
      />
    </Card>
  );
}
