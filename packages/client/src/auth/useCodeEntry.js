import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@portico/domain/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useTask} from '../forms/index.js';
import {useErrorText} from '../i18n/index.js';
import {usePreferences} from '../preferences/index.js';
import {selectDeviceId, startPersonSession} from '../session/index.js';
import {useCountdown} from '../timers/index.js';
import {authApi} from './authApi.js';

const RESEND_DELAY_SECONDS = 30;
const REFUSAL_CODES = ['CODE_INCORRECT', 'CODE_EXPIRED', 'CODE_ATTEMPTS_EXCEEDED'];

/** The code screen. `setCode` takes typed or pasted text and verifies once the code is complete. */
export function useCodeEntry(email) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const {language, setLanguage} = usePreferences();
  const deviceId = useSelector(selectDeviceId);
  const [requestCode] = authApi.useRequestSignInCodeMutation();
  const [verifyCode] = authApi.useVerifySignInCodeMutation();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setDigits] = useState('');
  const [error, setError] = useState(null);

  async function signIn(digits) {
    setError(null);
    const session = await verifyCode({email, code: digits, deviceId, language}).unwrap();
    // The account's language takes precedence, as the server writes its notifications in it.
    if (session.person.language !== language) await setLanguage(session.person.language);
    await dispatch(startPersonSession(session));
  }

  async function resendCode() {
    setError(null);
    await requestCode({email, language}).unwrap();
    setDigits('');
    countdown.restart();
  }

  function showFailure(failure) {
    setError(failure);
    // After any other failure the code may be right, so it stays for a retry.
    if (REFUSAL_CODES.includes(failure.code)) setDigits('');
  }

  const verification = useTask(signIn, {onError: showFailure});
  const resending = useTask(resendCode, {successMessage: t('auth.code.resent'), onError: setError});

  function setCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setDigits(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) verification.run(digits);
  }

  const {remainingSeconds} = countdown;
  return {
    message: t('auth.code.message', {email, minutes: SIGN_IN_CODE_TTL_MINUTES}),
    code,
    setCode,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    verify: () => verification.run(code),
    isVerifying: verification.isRunning,
    errorText: error ? getErrorText(error) : undefined,
    resend: () => resending.run(),
    isResending: resending.isRunning,
    canResend: remainingSeconds === 0,
    resendLabel:
      remainingSeconds === 0
        ? t('auth.code.resend')
        : t('auth.code.resendIn', {seconds: remainingSeconds}),
  };
}
