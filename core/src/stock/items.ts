/** Two names with the same key are one item. Upper case comes first so that "ß" matches "SS". */
export const itemKey = (name: string): string => name.toUpperCase().toLowerCase();
