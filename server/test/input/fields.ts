import { z } from 'zod';

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];

function fieldsUnder(schema, path) {
  return branchesOf(schema)
    .flatMap(({ properties = {}, items }) => [...Object.entries(properties), ...(items ? [[0, items]] : [])])
    .flatMap(([key, inner]) => {
      const branches = branchesOf(inner);
      const field = { ...branches[0], path: [...path, key], types: branches.flatMap(({ type }) => type) };
      return [field, ...fieldsUnder(inner, field.path)];
    });
}

/** Every field that a route's contract has, at any depth and optional or not, as JSON Schema with its `path`. */
export function fieldsOfRoute(route) {
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    path: [name],
    types: ['string'],
    format: 'uuid',
    isInPath: true,
  }));
  return [...inPath, ...fieldsUnder(z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' }), [])];
}

export const valueAt = (input, path) => path.reduce((inner, key) => inner?.[key], input);

/** A copy, with any list or object on the way added. */
export function withValueAt(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}
