export const params = ({ sale }) => ({ OrderDetail: { id: sale.id } });
