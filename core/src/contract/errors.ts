import type { Wording } from '../text/language';

export interface ErrorDefinition extends Wording {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 503;
}
export type ErrorTable = Record<string, ErrorDefinition>;

export const generalErrors = {
  invalid_input: { status: 400, en: 'Some fields need correcting', es: 'Hay datos que corregir' },
  malformed_request: {
    status: 400,
    en: 'The request could not be read. Send its fields as a JSON body in UTF-8, to a valid address',
    es: 'No se pudo leer la solicitud. Envía sus campos en un cuerpo JSON en UTF-8, a una dirección válida',
  },
  invalid_cursor: { status: 400, en: 'This cursor is not from this list', es: 'Este cursor no es de esta lista' },
  wrong_store: { status: 400, en: 'This belongs to another store', es: 'Esto pertenece a otra tienda' },
  amount_too_large: {
    status: 400,
    en: 'An amount can be at most 10^12 minor units',
    es: 'Un importe puede ser como máximo 10^12 unidades menores',
  },
  number_out_of_range: {
    status: 400,
    en: 'This would make a number too large to keep',
    es: 'Esto daría un número demasiado grande para guardarlo',
  },
  not_signed_in: { status: 401, en: 'Sign in to continue', es: 'Inicia sesión para continuar' },
  forbidden: { status: 403, en: 'You don’t have permission to do this', es: 'No tienes permiso para hacer esto' },
  store_forbidden: { status: 403, en: 'You don’t have access to this store', es: 'No tienes acceso a esta tienda' },
  https_required: {
    status: 403,
    en: 'This server answers only over HTTPS, through its proxy',
    es: 'Este servidor solo responde por HTTPS, a través de su proxy',
  },
  not_found: { status: 404, en: 'This could not be found', es: 'No se encontró' },
  idempotency_mismatch: {
    status: 409,
    en: 'An earlier try was saved with different details. Check it before saving again',
    es: 'Un intento anterior se guardó con otros datos. Revísalo antes de volver a guardar',
  },
  idempotency_key_closed: {
    status: 409,
    en: 'This try was reported as not saved, so its key is closed. Save again with a new key',
    es: 'Este intento se dio por no guardado y su clave está cerrada. Guarda de nuevo con otra clave',
  },
  changed_meanwhile: {
    status: 409,
    en: 'Someone else has just changed this. Check it, then try again',
    es: 'Otra persona acaba de cambiar esto. Revísalo e inténtalo de nuevo',
  },
  store_shut: {
    status: 409,
    en: 'This store is shut. An owner can reopen it',
    es: 'Esta tienda está cerrada. Un propietario puede reabrirla',
  },
  quota_reached: {
    status: 409,
    en: 'There can be at most {{limit}} {{what}}',
    es: 'Puede haber como máximo {{limit}} {{what}}',
  },
  body_too_large: {
    status: 413,
    en: 'A request can be at most 1 MB',
    es: 'Una solicitud puede ocupar como máximo 1 MB',
  },
  photo_too_large: { status: 413, en: 'A photo can be at most 5 MB', es: 'Una foto puede ocupar como máximo 5 MB' },
  too_many_requests: {
    status: 429,
    en: 'Too many requests: the limit is {{limit}} in {{minutes}} min. Try again later',
    es: 'Demasiadas solicitudes: el límite es {{limit}} en {{minutes}} min. Inténtalo más tarde',
  },
  server_error: { status: 500, en: 'Something went wrong on the server', es: 'Algo falló en el servidor' },
  storage_full: {
    status: 503,
    en: 'The server’s disk is full, so nothing can be saved. Tell whoever runs it',
    es: 'El disco del servidor está lleno y no se puede guardar nada. Avisa a quien lo administra',
  },
  database_unavailable: {
    status: 503,
    en: 'The server is busy or restarting. Try again in a moment',
    es: 'El servidor está ocupado o reiniciándose. Inténtalo en un momento',
  },
} satisfies ErrorTable;
