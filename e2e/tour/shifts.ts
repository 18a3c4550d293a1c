export const ways = {
  Shifts: ['Shifts'],
  NewShift: ['Shifts', 'New shift'],
  EditShift: ['Shifts', 'Sofia Staff 9:00'],
};

export async function furnish({ owner, staff, storeId }) {
  const today = new Date().toISOString().slice(0, 10);
  await owner.call('createShift', {
    storeId,
    memberId: staff.memberId,
    start: `${today}T09:00:00Z`,
    end: `${today}T17:00:00Z`,
  });
}
