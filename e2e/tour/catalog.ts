export const ways = {
  Catalog: ['Catalog'],
  Categories: ['Catalog', 'Categories'],
  ProductEdit: ['Catalog', 'Triple'],
  MenuPreview: ['Catalog', 'Preview online menu'],
};
