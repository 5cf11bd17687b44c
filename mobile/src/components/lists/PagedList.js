import {FlatList, View} from 'react-native';
import {CONTENT_WIDTH_STYLE, useStyles} from '../../theme/index.js';
import {FLOATING_BUTTON_CLEARANCE} from '../buttons/FloatingButton.js';
import {CardListSkeleton} from '../feedback/CardListSkeleton.js';
import {ErrorState} from '../feedback/ErrorState.js';
import {ListSkeleton} from '../feedback/ListSkeleton.js';
import {PullToRefresh} from '../layout/PullToRefresh.js';
import {GroupedItem} from './GroupedItem.js';
import {PagedListFooter} from './PagedListFooter.js';

const getId = item => item.id;

/** Draws the result of usePagedList in each of its states. */
export function PagedList({
  list,
  renderItem,
  emptyState,
  header,

  isGrouped = true,
}) {
  const styles = useStyles(createStyles);

  function renderRow({item, index}) {
    if (!isGrouped) return <View style={styles.block}>{renderItem(item, index)}</View>;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === list.items.length - 1}>
        {renderItem(item, index)}
      </GroupedItem>
    );
  }

  function renderPlaceholder() {
    if (list.isLoading) return isGrouped ? <ListSkeleton /> : <CardListSkeleton />;
    if (list.error) return <ErrorState error={list.error} onRetry={list.refetch} />;
    return emptyState;
  }

  return (
    <FlatList
      data={list.items}
      keyExtractor={getId}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={<PagedListFooter list={list} />}
      onEndReached={list.hasMore && !list.error ? () => list.loadMore() : undefined}
      refreshControl={<PullToRefresh onRefresh={list.refetch} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      testID="paged-list"
    />
  );
}

const createStyles = ({spacing}) => ({
  content: {
    ...CONTENT_WIDTH_STYLE,
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  block: {gap: spacing.md, marginBottom: spacing.md},
  placeholder: {flexGrow: 1},
});
