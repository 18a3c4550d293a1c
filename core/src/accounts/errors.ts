import type { ErrorTable } from '../contract/errors';

export const accountsErrors = {
  wrong_credentials: {
    status: 401,
    en: 'The email or password is wrong',
    es: 'El correo o la contraseña no son correctos',
  },
  password_required: { status: 403, en: 'Confirm this with your password', es: 'Confírmalo con tu contraseña' },
  wrong_password: { status: 403, en: 'That is not your password', es: 'Esa no es tu contraseña' },
  wrong_reset_code: {
    status: 403,
    en: 'This code is wrong or has expired',
    es: 'Este código no es correcto o ha caducado',
  },
  deletion_pending: {
    status: 403,
    en: 'This account is waiting to be erased. Withdraw the request to use it',
    es: 'Esta cuenta está pendiente de borrado. Retira la solicitud para usarla',
  },
  email_taken: {
    status: 409,
    en: 'An account with this email already exists',
    es: 'Ya existe una cuenta con este correo',
  },
  sole_owner: {
    status: 409,
    en: 'You are the only owner of {{brands}}. Transfer ownership first',
    es: 'Eres el único propietario de {{brands}}. Transfiere antes la propiedad',
  },
} satisfies ErrorTable;
