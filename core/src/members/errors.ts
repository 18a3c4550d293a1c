import type { ErrorTable } from '../contract/errors';

export const membersErrors = {
  transfer_to_self: { status: 400, en: 'Choose someone other than yourself', es: 'Elige a otra persona' },
  cover_already_over: { status: 400, en: 'Choose an end in the future', es: 'Elige un fin en el futuro' },
  rehire_needs_owner: {
    status: 403,
    en: 'Only an owner can hire this person back',
    es: 'Solo un propietario puede volver a contratar a esta persona',
  },
  wrong_invite_code: { status: 403, en: 'This code is wrong', es: 'Este código no es correcto' },
  invite_locked: {
    status: 403,
    en: 'Too many wrong codes. Ask for the invitation to be sent again',
    es: 'Demasiados códigos incorrectos. Pide que te reenvíen la invitación',
  },
  invite_not_found: { status: 404, en: 'This invitation is no longer open', es: 'Esta invitación ya no está vigente' },
  already_member: { status: 409, en: 'This person is already a member', es: 'Esta persona ya es miembro' },
  already_invited: {
    status: 409,
    en: 'This address already has an open invitation',
    es: 'Este correo ya tiene una invitación vigente',
  },
  member_not_active: {
    status: 409,
    en: 'This person is not an active member',
    es: 'Esta persona no es un miembro activo',
  },
  member_departing: {
    status: 409,
    en: 'This person has asked for their account to be erased, so they cannot be given more',
    es: 'Esta persona pidió borrar su cuenta, así que no se le puede dar más acceso',
  },
  owner_has_everything: {
    status: 409,
    en: 'An owner already has every right in every store',
    es: 'Un propietario ya tiene todos los permisos en todas las tiendas',
  },
  role_name_taken: { status: 409, en: 'There is already a role of this name', es: 'Ya existe un rol con este nombre' },
  role_in_use: {
    status: 409,
    en: 'A member, an invitation or an assignment still has this role',
    es: 'Un miembro, una invitación o una asignación aún tiene este rol',
  },
  invite_needs_resend: {
    status: 409,
    en: 'Whoever holds this code could not have offered that. Resend the invitation, then change it',
    es: 'Quien tiene este código no podía ofrecer eso. Reenvía la invitación y cámbiala después',
  },
  last_owner: {
    status: 409,
    en: 'A brand must keep at least one owner',
    es: 'Una marca debe conservar al menos un propietario',
  },
  no_stores: {
    status: 409,
    en: 'A manager needs a store, and this brand has none yet',
    es: 'Un gerente necesita una tienda, y esta marca aún no tiene ninguna',
  },
} satisfies ErrorTable;
