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
  too_many_options: {
    status: 400,
    en: 'A product can have at most {{limit}} options, in all its groups together',
    es: 'Un producto puede tener como máximo {{limit}} opciones entre todos sus grupos',
  },
  addons_below_zero: {
    status: 400,
    en: 'With its cheapest add-ons this would cost less than nothing. Raise the price, or lower what they take off',
    es: 'Con sus complementos más baratos costaría menos de cero. Sube el precio o reduce lo que descuentan',
  },
  uses_archived_item: {
    status: 409,
    en: '{{item}} is archived. Restore it in Inventory, or choose another item',
    es: '{{item}} está archivado. Restáuralo en Inventario o elige otro artículo',
  },
  already_takes_stock: {
    status: 409,
    en: 'This product already has a recipe or a stocked item',
    es: 'Este producto ya tiene una receta o un artículo en existencias',
  },
  too_many_uploads: {
    status: 429,
    en: 'Too many files are being sent at once. Try again in a moment',
    es: 'Se están enviando demasiados archivos a la vez. Inténtalo en un momento',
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
  photo_too_heavy: {
    status: 413,
    en: 'A photo saved this way can be at most {{megapixels}} megapixels. Shrink it, or save it as an ordinary JPEG',
    es: 'Una foto guardada así puede tener como máximo {{megapixels}} megapíxeles. Redúcela o guárdala como JPEG normal',
  },
  photo_too_many_pixels: {
    status: 413,
    en: 'A photo can be at most 50 megapixels',
    es: 'Una foto puede tener como máximo 50 megapíxeles',
  },
} satisfies ErrorTable;
