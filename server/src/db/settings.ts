/** On both databases. The default page cost assumes a spinning disk, and has small tables scanned for each row of a list. */
export const QUERY_SETTINGS = ['timezone=UTC', 'random_page_cost=1.1'];
