import {createSlice} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {isOnline: true, isServerReachable: true},
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
      if (isOnline) state.isServerReachable = true;
    },
    serverReachabilityChanged(state, {payload: isServerReachable}) {
      state.isServerReachable = isServerReachable;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsServerReachable: state => state.isServerReachable,
  },
});

export const {connectivityChanged, serverReachabilityChanged} = networkSlice.actions;
export const {selectIsOnline, selectIsServerReachable} = networkSlice.selectors;
