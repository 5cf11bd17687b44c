import {formatNumber} from '../format/index.js';
import {describeRoles} from './describeEmployee.js';

// A file can hold 20,000 rows, far more than a screen can draw or a person can read.
const MAX_SHOWN_ROW_COUNT = 50;
export const FAULT_PAGE_SIZE = 100;

function describeRow(row, t) {
  return {
    ...row,
    roleChips: describeRoles(row.roles),
    chip: {
      label: t(`employeeImport.statuses.${row.status}`),
      tone: row.status === 'new' ? 'success' : 'neutral',
    },
  };
}

function describeFault({line, code}, t) {
  return {
    key: `${line}:${code}`,
    title: t('employeeImport.line', {line}),
    subtitle: t(`employeeImport.lineErrors.${code}`),
  };
}

export function describeImportPreview({rows, errors}, shownFaultCount, t) {
  const newCount = rows.filter(row => row.status === 'new').length;
  const faultyLineCount = new Set(errors.map(error => error.line)).size;
  const hiddenRowCount = rows.length - MAX_SHOWN_ROW_COUNT;
  const stats = [
    {key: 'new', count: newCount, icon: 'account-plus-outline', tone: 'success'},
    {
      key: 'existing',
      count: rows.length - newCount,
      icon: 'account-check-outline',
      tone: 'neutral',
    },
    {key: 'faulty', count: faultyLineCount, icon: 'alert-circle-outline', tone: 'danger'},
  ];

  return {
    newCount,
    stats: stats.map(({count, ...stat}) => ({
      ...stat,
      label: t(`employeeImport.stats.${stat.key}`),
      value: formatNumber(count),
    })),
    rows: rows.slice(0, MAX_SHOWN_ROW_COUNT).map(row => describeRow(row, t)),
    moreRowsText:
      hiddenRowCount > 0
        ? t('employeeImport.moreRows', {countText: formatNumber(hiddenRowCount)})
        : null,
    faults: errors.slice(0, shownFaultCount).map(error => describeFault(error, t)),
    hasMoreFaults: errors.length > shownFaultCount,
    submitLabel: t('employeeImport.submit', {count: newCount, countText: formatNumber(newCount)}),
  };
}
