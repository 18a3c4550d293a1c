export async function params({ owner, staff, storeId }) {
  const [start, end] = [1, 2].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  const shift = await owner.call('createShift', { storeId, memberId: staff.memberId, start, end });
  return { EditShift: { shift }, NewShift: { day: start.slice(0, 10) } };
}
