export const params = ({ staff }) => ({ Member: { id: staff.memberId }, RoleForm: {} });
