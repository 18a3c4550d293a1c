export const params = ({ product }) => ({ ProductEdit: { id: product.id } });
