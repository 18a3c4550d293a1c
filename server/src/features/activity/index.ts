export const activityHandlers = [];
