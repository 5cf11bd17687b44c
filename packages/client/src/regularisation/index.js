export {describeComparison} from './describeRegularisation.js';
export {useRegularisationDetail} from './useRegularisationDetail.js';
export {useRegularisationForm} from './useRegularisationForm.js';
export {useRegularisations} from './useRegularisations.js';
