import {usePagedList} from '../api/index.js';
import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {govIdsApi} from './govIdsApi.js';

function describeIdReview(review) {
  return {
    ...review,
    documentText: joinDetails(i18n.t(`govId.types.${review.idType}`), review.numberMasked),
    reasonText: i18n.t(`govId.review.reasons.${review.reason}`),
    openedText: formatRelativeDateTime(review.openedAt),
  };
}

export function useIdReviewList() {
  return usePagedList(govIdsApi.endpoints.listIdReviews, undefined, {mapItem: describeIdReview});
}
