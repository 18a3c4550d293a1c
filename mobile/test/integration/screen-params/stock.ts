export const params = ({ stock }) => ({
  StockItemForm: { id: stock.id },
  StockMovements: { id: stock.id },
});
