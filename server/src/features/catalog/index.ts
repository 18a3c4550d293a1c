import { categoryHandlers } from './categories';
import { productHandlers } from './products';
import { publicPhotoHandler } from './public-photos';
import { soldOutHandler } from './sold-out';
import { uploadHandler } from './uploads';

export const catalogHandlers = [
  ...categoryHandlers,
  ...productHandlers,
  soldOutHandler,
  uploadHandler,
  publicPhotoHandler,
];
