import pg from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Rewrites `2026-01-31 09:30:00.5+00`, which is much quicker than going through a Date. */
const toIso = (instant: string): string =>
  `${instant.slice(0, 10)}T${instant.slice(11, 19)}.${instant.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;

// Amounts and quantities are bounded to 15 digits, which a number holds exactly. Sums and products use big.js or SQL.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, (day) => day);
// Every session is in UTC.
pg.types.setTypeParser(TIMESTAMPTZ, toIso);
