import { sql, type Expression } from 'kysely';

/** A column holds a store that is not shut. It costs one index lookup for the whole statement. */
export const isOpenStore = ({ brand }: { brand: { id: string } }, column: string): Expression<boolean> =>
  sql`${sql.ref(column)} <> all (array(select id from stores where brand_id = ${brand.id} and archived))`;
