import {useTranslation} from 'react-i18next';
import {describeAttempt} from './describeAttempt.js';
import {securityApi} from './securityApi.js';

export function useFaceAttempt(attemptId) {
  const {t} = useTranslation();
  const query = securityApi.useGetFaceAttemptQuery(attemptId);
  return {query, attempt: query.data && describeAttempt(t, query.data)};
}
