import {deviceState} from '../deviceState.js';

export const getLocales = () => [{languageTag: deviceState.language}];
export const getTimeZone = () => deviceState.timeZone;
