export {describeGovId} from './describeGovId.js';
export {useGovIdForm} from './useGovIdForm.js';
export {useIdReview} from './useIdReview.js';
export {useIdReviewList} from './useIdReviewList.js';
