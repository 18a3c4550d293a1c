export const ways = {
  Customers: ['Customers'],
  CustomerDetail: ['Customers', 'María'],
};
