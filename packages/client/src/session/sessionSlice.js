import {createSlice} from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = {
  /** `{kind: 'person' | 'kiosk', token}`; a kiosk's also holds what its pairing returned. */
  credentials: null,
  isExpired: false,
  areInvitationsPostponed: false,
  entryScreen: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {...SIGNED_OUT_STATE, isRestored: false, deviceId: null, serverUrl: ''},
  reducers: {
    sessionRestored: (state, {payload}) => ({...state, ...payload, isRestored: true}),
    sessionStarted: (state, {payload}) => ({...state, ...SIGNED_OUT_STATE, credentials: payload}),
    sessionEnded: (state, {payload}) => ({
      ...state,
      ...SIGNED_OUT_STATE,
      isExpired: payload.isExpired,
    }),
    serverUrlChanged: (state, {payload}) => ({...state, serverUrl: payload}),
    entryScreenChanged: (state, {payload}) => ({...state, entryScreen: payload}),
    invitationsPostponed: state => ({...state, areInvitationsPostponed: true}),
  },
  selectors: {
    selectDeviceId: state => state.deviceId,
    selectEntryScreen: state => state.entryScreen,
    selectIsSessionExpired: state => state.isExpired,
    selectKioskSession: ({credentials}) => (credentials?.kind === 'kiosk' ? credentials : null),
    selectPersonToken: ({credentials}) =>
      credentials?.kind === 'person' ? credentials.token : null,
    selectServerUrl: state => state.serverUrl,
    selectToken: ({credentials}) => credentials?.token ?? null,
  },
});

export const {
  entryScreenChanged,
  invitationsPostponed,
  serverUrlChanged,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} = sessionSlice.actions;

export const {
  selectDeviceId,
  selectEntryScreen,
  selectIsSessionExpired,
  selectKioskSession,
  selectPersonToken,
  selectServerUrl,
  selectToken,
} = sessionSlice.selectors;
