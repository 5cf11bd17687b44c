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

/** The content of a picker sheet. `search` is the result of useSearch. */
export function OptionSearchList({
  search,
  options,
  isLoading,
  error,
  onRetry,
  header,
  renderLeading,
  onSelect,
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  function renderPlaceholder() {
    if (isLoading) return <ListSkeleton rowCount={4} />;
    return error ? (
      <ErrorState error={error} onRetry={onRetry} isCompact />
    ) : (
      <NoResults isCompact />
    );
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
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const createStyles = ({spacing}) => ({
  content: {paddingHorizontal: spacing.lg},
});
