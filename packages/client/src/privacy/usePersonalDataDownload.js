import {useDownload} from '../api/index.js';
import {useAction} from '../forms/index.js';

export function usePersonalDataDownload() {
  const download = useDownload();
  return useAction(() =>
    download({url: '/me/data', fileName: 'portico-my-data.json', mimeType: 'application/json'}),
  );
}
