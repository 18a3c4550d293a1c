import { fileOf } from '../../server/test/support/files';
import { chooseFile } from '../file-steps';
import { listsOnce } from '../write-checks';
import { controlNamed, radio, tab } from '../write-steps';

/** A colleague adds the same record with other figures, so the row that was shown as new would now be a change. */
const importing = (kind, list, headings, mine, theirs) => ({
  file: 'imports/use-import',
  route: `import${kind}`,
  steps: [tab('Settings'), /^Import a file/, radio(kind), (page) => chooseFile(page, [headings, mine])],
  button: 'Import 1 row',
  colleague: {
    does: ({ owner, brandId, storeId }) =>
      owner.call(`import${kind}`, {
        ...(kind === 'Customers' ? { brandId } : { storeId }),
        file: fileOf([headings, theirs]),
      }),
    shows: ['Something has changed since the file was checked', 'Changes (1)'],
    again: [(page) => controlNamed(page, 'Import 1 row').waitFor()],
  },
  check: listsOnce(list, 'Mine'),
});

export const writes = {
  'Import products': importing('Products', 'listProducts', 'Name,Price', 'Mine,2', 'Mine,3'),
  'Import stock': importing('Stock', 'listStockItems', 'Name,Quantity', 'Mine,2', 'Mine,3'),
  'Import customers': importing(
    'Customers',
    'listCustomers',
    'Name,Phone,Notes',
    'Mine,555 0101,Oat',
    'Mine,555 0101,Soy',
  ),
};
