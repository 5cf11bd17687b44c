import {VisuallyHidden} from '@mantine/core';
import classes from './DataTable.module.css';
import {ListStates} from './ListStates.jsx';
import {RowTarget} from './RowTarget.jsx';

/**
 * A table of a `usePagedList` result (`list`) or of an array (`items`). Where it is narrow each
 * row becomes a block, titled by the first column, with the 'actions' column at its top right
 * and the `isFigure` columns side by side.
 */
export function DataTable({
  label,
  items,
  list = {items},
  columns,
  getKey = item => item.id,
  getRowLink,
  onRowClick,
  emptyState,
}) {
  const [titleColumn, ...otherColumns] = columns;
  // The explicit roles keep the table's semantics where CSS changes its display type.
  return (
    <ListStates list={list} emptyState={emptyState}>
      <div className={classes.container}>
        <table role="table" className={classes.table} aria-label={label}>
          <thead>
            <tr role="row">
              {columns.map(({key, header, align, width, isHeaderHidden = key === 'actions'}) => (
                <th key={key} role="columnheader" style={{width, textAlign: align}}>
                  {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {list.items.map(item => (
              <tr key={getKey(item)} role="row">
                <td role="cell" className={classes.titleCell}>
                  <RowTarget
                    to={getRowLink?.(item)}
                    onClick={onRowClick && (() => onRowClick(item))}
                  >
                    {titleColumn.render(item)}
                  </RowTarget>
                </td>
                {otherColumns.map(({key, header, align, isFigure, render}) => (
                  <td
                    key={key}
                    role="cell"
                    className={key === 'actions' ? classes.actionsCell : classes.valueCell}
                    data-header={header}
                    data-figure={isFigure}
                    style={{textAlign: align}}
                  >
                    <div>{render(item)}</div>
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </ListStates>
  );
}
