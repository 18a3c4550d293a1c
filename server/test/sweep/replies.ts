/** Every field at any depth, with its path. */
export const fieldsIn = (value, path: string[] = []) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    { path: [...path, key], value: inner },
    ...fieldsIn(inner, [...path, key]),
  ]);

export const fieldsLike = (pattern, body) =>
  fieldsIn(body)
    .map(({ path }) => path.join('.'))
    .filter((path) => pattern.test(path));

export const idsOf = ({ storeId, worker, stock, cash, shift, order, purchase }) => [
  storeId,
  worker.memberId,
  ...[stock, cash, shift, order, purchase].map(({ id }) => id),
];
