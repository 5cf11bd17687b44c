export {selectAccountStage} from './accountStage.js';
export {
  reloadPerson,
  selectPerson,
  sessionApi,
  setPerson,
  storeReturnedPerson,
} from './sessionApi.js';
export * from './sessionHooks.js';
export {
  selectDeviceId,
  selectKioskSession,
  selectPersonToken,
  selectServerUrl,
  sessionEnded,
  sessionStarted,
} from './sessionSlice.js';
export * from './sessionThunks.js';
