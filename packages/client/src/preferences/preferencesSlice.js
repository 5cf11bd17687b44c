import {DEFAULT_LANGUAGE} from '@portico/domain/accounts';
import {createSlice} from '@reduxjs/toolkit';

export const THEMES = ['system', 'light', 'dark'];

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {language: DEFAULT_LANGUAGE, theme: 'system'},
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
export const selectPreferences = state => state.preferences;
