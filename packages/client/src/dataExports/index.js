export {useExportForm} from './useExportForm.js';
