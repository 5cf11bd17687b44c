import {useAuditLog} from '@portico/client/audit';
import {joinDetails} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  DateInput,
  EmptyState,
  FieldRow,
  IconButton,
  IconDisc,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  StackHeader,
  Text,
  Toolbar,
} from '../../components/index.js';

function renderEvent({
  actorName,
  actorIcon,
  actorText,
  description,
  subjectName,
  comment,
  timeText,
}) {
  return (
    <ListRow
      accessible
      leading={
        actorName ? <Avatar name={actorName} /> : <IconDisc icon={actorIcon} tone="neutral" />
      }
      title={joinDetails(description, subjectName)}
      subtitle={joinDetails(actorText, timeText)}
    >
      {Boolean(comment) && <Text variant="caption">“{comment}”</Text>}
    </ListRow>
  );
}

export function AuditLogScreen() {
  const {t} = useTranslation();
  const {list, search, fromFilter, toFilter, isFiltered, clearFilters, emptyState} = useAuditLog();
  const clearButton = (
    <IconButton
      icon="filter-remove-outline"
      color="primary"
      accessibilityLabel={t('audit.clearFilters')}
      onPress={clearFilters}
    />
  );

  const dateFilters = (
    <FieldRow>
      <DateInput {...fromFilter} />
      <DateInput {...toFilter} />
    </FieldRow>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('navigation.screens.AuditLog')}
          trailing={isFiltered && clearButton}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('common.search')}
          accessibilityHint={t('audit.searchPlaceholder')}
        />
      </Toolbar>
      <PagedList
        list={list}
        header={dateFilters}
        renderItem={renderEvent}
        emptyState={<EmptyState {...emptyState} />}
      />
    </Screen>
  );
}
