import { settings } from '../tour-steps';

export const ways = {
  BrandDetails: settings('Brand details'),
  OnlineOrdering: settings('Online ordering'),
  OrderFlow: settings('Order flow'),
  PaymentMethods: settings('Payment methods'),
  ReceiptDefaults: settings('Receipt and tax defaults'),
};
