import {idNumberComparisonSchema, idReviewSchema} from '@portico/domain/govIds';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {i18n} from '../i18n/index.js';
import {listDocumentDetails} from './describeGovId.js';
import {govIdsApi} from './govIdsApi.js';

const CHECK_NAMES = ['numberMatches', 'nameMatches', 'portraitMatches'];
const TYPES_WITHOUT_EXPIRY = ['aadhaar', 'pan'];

function describeCheck(name, isPassed) {
  return isPassed
    ? {label: i18n.t(`govId.review.checks.${name}.passed`), tone: 'success', icon: 'check'}
    : {label: i18n.t(`govId.review.checks.${name}.open`), tone: 'warning', icon: 'eye-outline'};
}

function describeReview(review) {
  return {
    ...review,
    reasonText: i18n.t(`govId.review.reasons.${review.reason}`),
    checkChips: CHECK_NAMES.map(name => describeCheck(name, review.checks[name])),
    details: listDocumentDetails(review),
    needsExpiryDate: !review.extracted.expiryDate && !TYPES_WITHOUT_EXPIRY.includes(review.idType),
    scans: review.scans.map((uri, index) => ({
      uri,
      label: i18n.t('govId.review.scanLabel', {number: index + 1, total: review.scans.length}),
    })),
  };
}

function useNumberComparison(id) {
  const {t} = useTranslation();
  const [compareIdNumber] = govIdsApi.useCompareIdNumberMutation();
  const [comparison, setComparison] = useState(null);
  const form = useForm({
    schema: idNumberComparisonSchema,
    initialValues: {idNumber: ''},
    async onSubmit({idNumber}) {
      setComparison({idNumber, ...(await compareIdNumber({id, idNumber}).unwrap())});
    },
  });

  if (comparison?.idNumber !== form.values.idNumber.trim()) return {form, notice: null};
  const notice = comparison.isMatch
    ? {tone: 'success', message: t('govId.review.numberMatch')}
    : {tone: 'danger', message: t('govId.review.numberMismatch')};
  return {form, notice};
}

function useDecisionForm(id, initialValues, onDecided) {
  const {t} = useTranslation();
  const [decideIdReview] = govIdsApi.useDecideIdReviewMutation();
  return useForm({
    schema: idReviewSchema,
    initialValues,
    async onSubmit(decision) {
      await decideIdReview({id, ...decision}).unwrap();
      onDecided();
    },
    successMessage: t(`govId.review.decided.${initialValues.decision}`),
  });
}

export function useIdReview(id, onDecided) {
  const query = govIdsApi.useGetIdReviewQuery(id, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  return {
    query,
    review: query.currentData && describeReview(query.currentData),
    comparison: useNumberComparison(id),
    verificationForm: useDecisionForm(id, {decision: 'verified', expiryDate: ''}, onDecided),
    rejectionForm: useDecisionForm(id, {decision: 'failed', comment: ''}, onDecided),
  };
}
