import {SIGN_IN_CODE_TTL_MINUTES} from '@portico/domain/accounts';
import {renderEmail} from '../../platform/mail/renderEmail.js';

const TEXTS = {
  en: {
    title: 'Your Portico sign-in code',
    paragraphs: [
      `Enter this code to sign in. It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ],
  },
  es: {
    title: 'Tu código de acceso a Portico',
    paragraphs: [
      `Introduce este código para entrar. Sirve una sola vez, durante ${SIGN_IN_CODE_TTL_MINUTES} minutos.`,
      'Si no lo has pedido, puedes ignorar este correo.',
    ],
  },
};

export function buildSignInEmail({email, language, code}) {
  return renderEmail({to: email, language, code, ...TEXTS[language]});
}
