import type { ErrorTable } from '../contract/errors';

export const catalogErrors = {
  category_in_use: {
    status: 409,
    en: 'This category still holds products. Move them to another one first',
    es: 'Esta categoría aún tiene productos. Muévelos antes a otra',
  },
  addon_of_another_product: {
    status: 400,
    en: 'This add-on belongs to another product',
    es: 'Este complemento pertenece a otro producto',
  },
  unknown_photo: {
    status: 404,
    en: 'This photo was not uploaded here, or has expired. Add it again',
    es: 'Esta foto no se subió aquí o ha caducado. Añádela de nuevo',
  },
  not_a_photo: {
    status: 400,
    en: 'This file is damaged, or is not a JPEG, PNG, WebP, AVIF or GIF photo',
    es: 'Este archivo está dañado o no es una foto JPEG, PNG, WebP, AVIF o GIF',
  },
  photo_too_many_pixels: {
    status: 413,
    en: 'A photo can be at most 50 megapixels',
    es: 'Una foto puede tener como máximo 50 megapíxeles',
  },
} satisfies ErrorTable;
