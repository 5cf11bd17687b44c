import {MAX_NAME_LENGTH} from '@portico/domain/validation';
import {useState} from 'react';
import {useDebouncedValue} from './useDebouncedValue.js';

const SEARCH_DELAY_MS = 250;

/** `text` is what the search box shows; `term` is what to send to the server. */
export function useSearch() {
  const [text, setText] = useState('');
  const term = useDebouncedValue(text.trim().slice(0, MAX_NAME_LENGTH), SEARCH_DELAY_MS);
  return {text, setText, term};
}
