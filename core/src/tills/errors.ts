import type { ErrorTable } from '../contract/errors';

export const tillsErrors = {
  till_key_stopped: {
    status: 401,
    en: 'This till key is unknown or has been stopped. An owner can make a new one',
    es: 'Esta clave de TPV no existe o se ha detenido. Un propietario puede crear otra',
  },
} satisfies ErrorTable;
