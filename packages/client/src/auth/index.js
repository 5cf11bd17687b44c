export {useCodeEntry} from './useCodeEntry.js';
export {useEmailForm} from './useEmailForm.js';
export {useServerAddressForm} from './useServerAddressForm.js';
export {useWelcomeHighlights} from './useWelcomeHighlights.js';
