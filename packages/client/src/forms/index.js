export {useAction} from './useAction.js';
export {useConfirmation} from './useConfirmation.js';
export {useDiscardConfirmation} from './useDiscardConfirmation.js';
export {useForm} from './useForm.js';
export {useMonthSwitcher} from './useMonthSwitcher.js';
export {useSearch} from './useSearch.js';
export {useTask} from './useTask.js';
