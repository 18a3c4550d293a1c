import { fold } from '@backoffice/core';

/** A heading as it is compared: without case, accents, spaces or signs. */
export const headingKey = (heading: string): string => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** The headings of one field. Where a file has several, the earliest here wins. */
const any = (headings: string) => headings.split(',').map(headingKey);

const optionValue = (place: number) => any(`option ${place} value, opción ${place} valor`);

/** For products and for stock, so that one file can serve as either. */
export const itemHeadings = {
  id: any('id'),
  name: any(`name, product name, item name, nombre, nombre del producto, nombre de producto, nombre producto,
    nombre del artículo, title, título, product, producto, item, artículo, ingredient, ingrediente, insumo, dish, plato,
    products, productos, items, artículos, description, descripción, item description, product description, concepto`),
  category: any(`category, categoría, category name, categories, categorías, reporting category, categoría de informes,
    department, departamento, family, familia, group, grupo, section, sección, rubro, type, product type, tipo`),
  price: any(`price, precio, variant price, selling price, precio de venta, precio venta, retail price, sales price,
    unit price, precio unitario, default price, precio por defecto, precio predeterminado, regular price, sale price,
    net price, price excl tax, price excl vat, price before tax, precio sin iva, pvp, precio al público, precio público,
    price incl tax, price incl vat, price with tax, precio con iva, precio final, prices, precios`),
  newPrice: any('new price, nuevo precio, precio nuevo'),
  tax: any(`tax, tax rate, vat, vat rate, sales tax, gst, iva, tipo de iva, tipo iva, tasa de iva, igv, impuesto,
    impuestos, tasa de impuesto, variant taxable, charge tax, taxable`),
  sku: any(`sku, variant sku, ref, reference, referencia, item code, product code, código de producto,
    código del producto, código de artículo, code, código, clave`),
  barcode: any(`barcode, variant barcode, código de barras, código de barra, código barras, gtin, ean, ean13, upc,
    isbn`),
  online: any(`visible online, online visible, online, show online, visible en línea, en línea, published, publicado,
    published on online store, square online item visibility, visibility, visibilidad, visible`),
  forSale: any(`for sale, a la venta, en venta, available for sale, disponible para la venta, disponibles para la venta,
    active, activo, sellable`),
  status: any('status, estado'),
  archived: any('archived, archivado'),
  tracksStock: any(`track stock, track inventory, seguir el inventario, controlar stock, controlar inventario,
    variant inventory tracker, inventory tracker`),
  onHand: any(`counted, count, recuento, conteo, on hand, quantity on hand, stock on hand, in stock, stock, stock level,
    current stock, stock quantity, opening stock, existencias, existencia, en inventario, en stock, stock actual,
    stock inicial, inventory, inventario, variant inventory qty, inventory quantity, current quantity, cantidad actual,
    quantity, qty, cantidad, unidades, level`),
  newOnHand: any('new quantity, nueva cantidad'),
  reorderLevel: any(`reorder level, reorder point, reorder at, reorder, low stock, minimum stock, min stock, minimum,
    min, par level, stock alert count, nivel de reposición, punto de pedido, punto de reorden, existencias bajas,
    stock mínimo, inventario mínimo, mínimo`),
  cost: any(`cost, unit cost, average cost, cost price, cost per item, cost per unit, default unit cost, purchase price,
    purchase cost, costo, coste, costo unitario, coste unitario, costo medio, coste medio, costo promedio,
    precio de costo, precio de coste, precio costo, precio de compra, precio compra`),
  costPer: any('cost per, costo por, coste por'),
  unit: any('unit, unit of measure, uom, unidad, unidad de medida'),
  store: any('store, tienda, sucursal'),
  handle: any('handle, url handle'),
  token: any('token, reference handle'),
  variant: any('variation name, nombre de la variante, nombre de la variación, variant, variante'),
  option1: optionValue(1),
  option2: optionValue(2),
  option3: optionValue(3),
  soldByWeight: any('sold by weight, vendido por peso'),
  component: any('sku of included item, ref del componente'),
};
export type ItemField = keyof typeof itemHeadings;

/** Loyverse writes "Price [Quay]" for each store, and Square "Price Quay". */
export const storeHeadings: [ItemField, string][] = [
  ['forSale', 'available for sale|disponibles? para la venta|enabled|habilitado|activado'],
  ['price', 'price|precio'],
  ['onHand', 'in stock|en inventario|current quantity|cantidad actual'],
  ['newOnHand', 'new quantity|nueva cantidad'],
  ['reorderLevel', 'low stock|existencias bajas|stock alert count'],
];

export const customerHeadings = {
  id: any('id'),
  name: any(`full name, nombre completo, nombre y apellidos, customer name, nombre del cliente, name, nombre, customer,
    client, cliente, first name, given name, nombres, contact, contacto`),
  lastName: any('last name, surname, family name, apellidos, apellido'),
  company: any('company name, company, empresa, nombre de la empresa'),
  email: any('email, email address, correo electrónico, dirección de correo electrónico, correo, mail'),
  phone: any(`phone, phone number, teléfono, número de teléfono, mobile, mobile phone, mobile number, cell phone, móvil,
    celular, telephone, tel, whatsapp`),
  notes: any('notes, note, notas, nota, memo, comments, comentarios, observaciones'),
  points: any(`points, points balance, loyalty points, puntos, saldo de puntos, balance de puntos,
    puntos de fidelidad`),
  consent: any(`marketing consent, accepts email marketing, accepts marketing, email subscription status, consent,
    marketing, acepta publicidad, acepta marketing, consentimiento de marketing, consentimiento`),
};
export type CustomerField = keyof typeof customerHeadings;
