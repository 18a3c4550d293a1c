import { mergeEdits } from '@/utils/merge-edits';

const [oat, soy, almond] = ['Oat', 'Soy', 'Almond'].map((name) => ({ id: name, name, price: 50 }));
const mergeOptions = (mine, theirs) => {
  const { merged, conflicts } = mergeEdits({ options: [oat, soy, almond] }, { options: mine }, { options: theirs });
  return [merged.options, conflicts];
};

test('changes to different fields both stay, and to the same field keep what was typed', () => {
  expect(mergeEdits({ a: 1, b: 1, c: 1 }, { a: 2, b: 1, c: 2 }, { a: 1, b: 3, c: 3 })).toEqual({
    merged: { a: 2, b: 3, c: 2 },
    conflicts: [{ path: 'c', theirs: 3 }],
  });
});

test('a typed price stays with its option when another is deleted, and both people’s new rows stay', () => {
  const [mine, theirs] = [
    { name: 'Rice', price: 0 },
    { id: 'Pea', name: 'Pea', price: 0 },
  ];
  expect(mergeOptions([oat, { ...soy, price: 999 }, almond, mine], [soy, almond, theirs])).toEqual([
    [{ ...soy, price: 999 }, almond, mine, theirs],
    [],
  ]);
});

test('a row that one edited and the other removed stays, and is marked', () => {
  expect(mergeOptions([oat, { ...soy, price: 999 }], [oat])).toEqual([
    [oat, { name: 'Soy', price: 999 }],
    [{ path: 'options.1.price', theirs: undefined }],
  ]);
  expect(mergeOptions([oat], [oat, { ...soy, price: 80 }, almond])).toEqual([
    [oat, { ...soy, price: 80 }],
    [{ path: 'options.1.price', theirs: 80 }],
  ]);
});

test('a role and its stores count as one field', () => {
  const base = { role: 'manager', storeIds: ['a'] };
  const mine = { ...base, storeIds: ['a', 'b'] };
  expect(mergeEdits(base, mine, { ...base, role: 'staff' }, [['role', 'storeIds']])).toMatchObject({
    merged: mine,
    conflicts: [{ path: 'role', theirs: 'staff' }, {}],
  });
});
