import {renderEmail} from '../../platform/mail/renderEmail.js';
import {findInvitationForEmail} from './queries.js';

export const INVITATION_EMAIL_JOB = 'send-invitation-email';

const TEXTS = {
  en: ({name, organisationName}) => ({
    title: `Join ${organisationName} on Portico`,
    paragraphs: [
      `Hello ${name},`,
      `${organisationName} uses Portico for attendance, leave and visitors. Sign in with this email address to accept the invitation.`,
    ],
    label: 'Accept invitation',
  }),
  es: ({name, organisationName}) => ({
    title: `Únete a ${organisationName} en Portico`,
    paragraphs: [
      `Hola, ${name}:`,
      `${organisationName} usa Portico para la asistencia, los permisos y las visitas. Entra con esta dirección de correo para aceptar la invitación.`,
    ],
    label: 'Aceptar invitación',
  }),
};

async function sendInvitationEmail({database, mailer, config}, {invitationId}) {
  const invitation = await findInvitationForEmail(database, invitationId);
  if (!invitation) return;
  const {email, language} = invitation;
  const {label, ...content} = TEXTS[language](invitation);
  const action = {label, url: config.publicUrl};
  await mailer.sendMail(renderEmail({to: email, language, action, ...content}));
}

export const jobs = [{name: INVITATION_EMAIL_JOB, run: sendInvitationEmail}];
