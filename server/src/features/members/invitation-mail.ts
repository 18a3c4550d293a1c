import { INVITATION_DAYS, roleLabel, fillWording, type Invitation } from '@backoffice/core';
import type { SignedInRequest } from '../../http/context';

const subject = { en: 'You are invited to {{brand}}', es: 'Te invitaron a {{brand}}' };
const body = {
  en: 'You are invited to join {{brand}}. Your role: {{role}}.\n\nOpen this link, then sign in or sign up as {{email}}:\n{{link}}\n\nOr enter this code in the app: {{code}}\n\nThe invitation lasts {{days}} days.',
  es: 'Te invitaron a unirte a {{brand}}. Tu rol: {{role}}.\n\nAbre este enlace e inicia sesión o regístrate como {{email}}:\n{{link}}\n\nO escribe este código en la app: {{code}}\n\nLa invitación dura {{days}} días.',
};

/** The `finish` step of inviting and resending. The invitation stands whether or not the mail goes. */
export async function mailInvitation(
  { services, language }: SignedInRequest,
  invitation: Invitation,
): Promise<Invitation> {
  const { code, link, email, brandName } = invitation;
  if (!code || !link || !email) return invitation;
  const values = {
    brand: brandName,
    role: roleLabel(invitation, language),
    email,
    link,
    code,
    days: INVITATION_DAYS,
  };
  return {
    ...invitation,
    mail: await services.mailer({
      to: email,
      subject: fillWording(subject, language, values),
      text: fillWording(body, language, values),
    }),
  };
}
