export const params = ({ storeId }) => ({
  OnlineOrdering: { storeId },
  OrderFlow: { storeId },
  PaymentMethods: { storeId },
  ReceiptDefaults: { storeId },
});
