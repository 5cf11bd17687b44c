import {requestCodeSchema} from '@portico/domain/accounts';
import {useForm} from '../forms/index.js';
import {usePreferences} from '../preferences/index.js';
import {authApi} from './authApi.js';

export function useEmailForm({initialEmail = '', onCodeSent}) {
  const {language} = usePreferences();
  const [requestCode] = authApi.useRequestSignInCodeMutation();
  return useForm({
    schema: requestCodeSchema,
    initialValues: {email: initialEmail},
    async onSubmit({email}) {
      await requestCode({email, language}).unwrap();
      onCodeSent(email);
    },
  });
}
