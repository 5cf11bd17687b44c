import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {ErrorState} from '../feedback/ErrorState.js';
import {ListSkeleton} from '../feedback/ListSkeleton.js';
import {NoResults} from '../feedback/NoResults.js';
import {Divider} from '../layout/Divider.js';
import {Toolbar} from '../layout/Toolbar.js';
import {SearchField} from '../selectors/SearchField.js';
import {ListRow} from './ListRow.js';

/** The content of a picker sheet. `list` is the paged list behind `options`, if there is one. */
export function OptionSearchList({search, options, list, header, renderLeading, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  function renderPlaceholder() {
    if (list?.isLoading) return <ListSkeleton rowCount={4} />;
    if (list?.error) return <ErrorState error={list.error} onRetry={list.refetch} isCompact />;
    return <NoResults isCompact />;
  }

  return (
    <>
      <Toolbar>
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('common.search')}
        />
      </Toolbar>
      <FlatList
        data={options}
        keyExtractor={option => option.value}
        renderItem={({item}) => (
          <ListRow
            leading={renderLeading?.(item)}
            title={item.label}
            subtitle={item.description}
            hasChevron={false}
            onPress={() => onSelect(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header || null}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={list?.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const createStyles = ({spacing}) => ({
  content: {paddingHorizontal: spacing.lg},
});
