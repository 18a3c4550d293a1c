export const params = ({ customer }) => ({ CustomerDetail: { id: customer.id } });
