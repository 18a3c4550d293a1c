export * from './quotas';

export const limits = {
  jsonBytes: 1024 * 1024,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 50_000_000,
  photoSide: 640,
  nameLength: 80,
  noteLength: 2000,
  orderLines: 200,
  lineQuantity: 10_000,
  publicOrderLines: 50,
  publicLineQuantity: 50,
  amountMinor: 10 ** 12,
  quantity: 10 ** 9,
  quantityDecimals: 4,
  reportYears: 3,
  pageSize: 200,
  storesOfMember: 2000,
} as const;
