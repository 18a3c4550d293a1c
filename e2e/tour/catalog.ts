export const ways = {
  Catalog: ['Catalog'],
  Categories: ['Catalog', 'Categories'],
  ProductEdit: ['Catalog', 'Triple'],
  SoldOut: ['Catalog', 'Mark sold out'],
  MenuPreview: ['Catalog', 'Preview online menu'],
};
