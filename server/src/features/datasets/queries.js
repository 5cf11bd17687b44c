import {SITE_DATASET_NAMES} from '@portico/domain/integrations';
import {DATASETS} from './definitions.js';

// A scope is {datasetName, orgId, currentTime}. Every query binds orgId to $1 and currentTime to $2.
function buildSelect(datasetName, extraColumns = []) {
  const {columns, tables} = DATASETS[datasetName];
  return `
    SELECT ${[columns, ...extraColumns].join(', ')}
    FROM ${tables} CROSS JOIN (SELECT $2::timestamptz AS time) clock
    WHERE record.org_id = $1`;
}

export function findDatasetRecord(db, {datasetName, orgId, currentTime}, recordId) {
  return db.queryRow(`${buildSelect(datasetName)} AND record.id = $3`, [
    orgId,
    currentTime,
    recordId,
  ]);
}

/** Returns `{sql, values}`. A filter that the dataset has no column for is ignored. */
export function buildExportQuery({datasetName, orgId, currentTime}, {from, to, siteId}) {
  const {date, lastDate = date, order} = DATASETS[datasetName];
  const filters = [
    {comparison: `${lastDate} >=`, value: date && from},
    {comparison: `${date} <=`, value: date && to},
    {comparison: 'record.site_id =', value: SITE_DATASET_NAMES.includes(datasetName) && siteId},
  ].filter(filter => filter.value);
  const conditions = filters.map(({comparison}, index) => `AND ${comparison} $${index + 3}`);
  return {
    sql: `${buildSelect(datasetName)} ${conditions.join(' ')} ORDER BY ${order}`,
    values: [orgId, currentTime, ...filters.map(filter => filter.value)],
  };
}

/** Every row stamped before the returned time is committed, so a cursor before it skips none. */
async function findCommitHorizon(db) {
  const {horizon} = await db.queryRow(
    `SELECT least(statement_timestamp(), min(xact_start)) AS horizon
     FROM pg_stat_activity
     WHERE datname = current_database() AND backend_xid IS NOT NULL`,
  );
  return horizon;
}

export async function selectChangedRecords(
  db,
  {datasetName, orgId, currentTime},
  {sortKey, limit},
) {
  const horizon = await findCommitHorizon(db);
  return db.queryRows(
    `${buildSelect(datasetName, ['record.updated_at'])}
       AND record.updated_at < $3
       AND ($4::timestamptz IS NULL OR (record.updated_at, record.id) > ($4, $5))
     ORDER BY record.updated_at, record.id
     LIMIT $6`,
    [orgId, currentTime, horizon, ...sortKey, limit],
  );
}
