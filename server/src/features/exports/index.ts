export const exportsHandlers = [];
