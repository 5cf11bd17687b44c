import {MIN_HOST_SEARCH_LENGTH} from '@portico/domain/visits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSearch} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {visitsApi} from './visitsApi.js';

/** Searches an organisation's hosts and writes the chosen one to `field`. */
export function useHostPicker(code, field) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const search = useSearch();
  const [selectedName, setSelectedName] = useState();
  const canSearch = search.term.length >= MIN_HOST_SEARCH_LENGTH;
  const query = visitsApi.useSearchHostsQuery({code, search: search.term}, {skip: !canSearch});
  const hasNoMatch = canSearch && query.currentData?.items.length === 0;

  function selectHost(host) {
    setSelectedName(host?.name);
    field.onChange(host?.id ?? '');
    search.setText('');
  }

  return {
    search,
    selectedName,
    hosts: canSearch && !query.isError ? (query.data?.items ?? []) : [],
    isLoading: query.isLoading,
    hint: t(hasNoMatch ? 'visits.booking.noHost' : 'visits.booking.hostHint'),
    error: query.isError
      ? getErrorText(query.error)
      : field.error && t('visits.booking.chooseHost'),
    selectHost,
    clearHost: () => selectHost(null),
  };
}
