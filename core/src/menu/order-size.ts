export const MOST_ONLINE_ORDER_UNITS = 200;

export const unitsIn = (lines: readonly { qty: number }[]): number => lines.reduce((sum, { qty }) => sum + qty, 0);
