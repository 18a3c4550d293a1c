export const ways = {
  BrandPicker: ['Switch brand'],
  NewBrand: ['Switch brand', 'New brand'],
  StorePicker: ['Switch store'],
  StoreForm: ['Switch store', 'Add store'],
};
