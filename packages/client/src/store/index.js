export {ClientProvider} from './ClientProvider.js';
export {createStore} from './createStore.js';
