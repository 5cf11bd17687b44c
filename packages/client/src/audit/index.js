export {useAuditLog} from './useAuditLog.js';
