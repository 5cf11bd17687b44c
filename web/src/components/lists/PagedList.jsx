import {Fragment} from 'react';
import {ListStates} from './ListStates.jsx';
import {RowList} from './RowList.jsx';

export function PagedList({list, renderItem, emptyState}) {
  return (
    <ListStates list={list} emptyState={emptyState}>
      <RowList>
        {list.items.map(item => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </RowList>
    </ListStates>
  );
}
