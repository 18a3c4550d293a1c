import pg from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

// Amounts and quantities are bounded to 15 digits, which a number holds exactly. Sums and products use big.js or SQL.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, (day) => day);
pg.types.setTypeParser(TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
