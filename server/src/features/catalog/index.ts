import { categoryHandlers } from './categories';
import { productHandlers } from './products';
import { publicPhotoHandler } from './public-photos';
import { uploadHandler } from './uploads';

export const catalogHandlers = [...categoryHandlers, ...productHandlers, uploadHandler, publicPhotoHandler];
