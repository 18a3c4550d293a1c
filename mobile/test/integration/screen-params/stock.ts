export const params = ({ stock, storeId }) => ({
  CountSheet: { storeId },
  StockItemForm: { id: stock.id },
  StockMovements: { id: stock.id },
});
