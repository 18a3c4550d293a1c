import { INVITATION_DAYS, roleLabel, fillWording, type Invitation } from '@backoffice/core';
import type { SignedInRequest } from '../../http/context';
import { takeAttempt } from '../../security/attempts';
import type { Services } from '../../services';

// Fixed, since anyone can sign up, name a brand and invite any address.
const subject = { en: 'You are invited to join a team', es: 'Te invitaron a unirte a un equipo' };
const body = {
  en: 'You are invited to join {{brand}}. Your role: {{role}}.\n\nOpen this link, then sign in or sign up as {{email}}:\n{{link}}\n\nOr enter this code in the app: {{code}}\n\nThe invitation lasts {{days}} days.',
  es: 'Te invitaron a unirte a {{brand}}. Tu rol: {{role}}.\n\nAbre este enlace e inicia sesión o regístrate como {{email}}:\n{{link}}\n\nO escribe este código en la app: {{code}}\n\nLa invitación dura {{days}} días.',
};

/** Many mail services deliver ana+shop@ and a.na@ to ana@. */
const mailboxOf = (email: string) => email.replace(/\+.*(?=@)|\.(?=.*@)/g, '');

/** In this order, so that a sender who is past their limit uses up nobody else's. */
const isWithinLimits = async (services: Services, senderId: string, email: string) =>
  (await takeAttempt(services, 'invitationFrom', senderId)) &&
  (await takeAttempt(services, 'invitationTo', mailboxOf(email))) &&
  (await takeAttempt(services, 'invitationAtAll', 'server'));

/** The `finish` step of inviting and resending. The invitation stands whether or not the mail goes. */
export async function mailInvitation(
  { services, language, caller }: SignedInRequest,
  invitation: Invitation,
): Promise<Invitation> {
  const { code, link, email, brandName } = invitation;
  if (!code || !link || !email) return invitation;
  if (services.config.smtpUrl && !(await isWithinLimits(services, caller.userId, email)))
    return { ...invitation, mail: 'limited' };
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
      subject: subject[language],
      text: fillWording(body, language, values),
    }),
  };
}
