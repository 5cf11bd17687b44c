import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../services/useServices.js';
import {selectServerUrl, selectToken, sessionEnded} from '../session/sessionSlice.js';
import {buildRequestUrl} from './sendRequest.js';

/** Returns `download({url, params, fileName, mimeType})`, which saves a GET reply as a file. */
export function useDownload() {
  const dispatch = useDispatch();
  const {files} = useServices();
  const serverUrl = useSelector(selectServerUrl);
  const token = useSelector(selectToken);

  return async function download({url, params, fileName, mimeType}) {
    try {
      await files.download({
        url: buildRequestUrl(serverUrl, {url, params}),
        headers: {Authorization: `Bearer ${token}`},
        fileName,
        mimeType,
      });
    } catch (error) {
      if (error.status === 401) dispatch(sessionEnded({isExpired: true}));
      throw error;
    }
  };
}
