export const importsHandlers = [];
