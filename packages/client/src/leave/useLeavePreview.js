import {getYear, leaveRangeSchema} from '@portico/domain/leave';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import {leaveApi} from './leaveApi.js';
import {previewLeave} from './previewLeave.js';

/** The live count of days and of the balance left. A valid range touches two years at most. */
export function useLeavePreview(values) {
  const {t} = useTranslation();
  const {from, to} = values;
  const isValid = leaveRangeSchema.isValidSync({from, to});
  const queries = [
    leaveApi.useGetLeaveBalancesQuery(isValid ? getYear(from) : skipToken),
    leaveApi.useGetLeaveBalancesQuery(isValid ? getYear(to) : skipToken),
  ];
  if (!isValid) return {tone: 'neutral', message: t('leave.form.pickDates')};

  const yearBalances = queries.map(query => query.currentData);
  if (yearBalances.every(Boolean)) return previewLeave(values, yearBalances);
  return {tone: 'neutral', message: t('leave.form.countedLater')};
}
