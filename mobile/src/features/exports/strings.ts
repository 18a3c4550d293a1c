import { defineStrings } from '@/i18n/strings';

export const exportsStrings = defineStrings(
  {
    files: 'Files',
    title: 'Export a spreadsheet',
    detail: 'A CSV file, for Excel or your accountant',
    kind: 'What to export',
    about: {
      sales: 'Net sales and tax for each day, store and tax rate.',
      orders: 'A row for each line of each order.',
      payments: 'Each payment, refund and void, with its method.',
      cash: 'All that went into and out of the cash drawer.',
      hours: 'Each shift, with its hours.',
      products: 'The whole catalog. You can edit the file and import it again.',
      stock: 'Today’s levels. You can edit the file and import it again.',
      customers: 'Contact details, notes and points. Keep this file private.',
    },
    exportCsv: 'Export CSV',
    failed: 'Couldn’t export – try again',
  },
  {
    files: 'Archivos',
    title: 'Exportar una hoja de cálculo',
    detail: 'Un archivo CSV, para Excel o tu contable',
    kind: 'Qué exportar',
    about: {
      sales: 'Ventas netas e impuestos por día, tienda y tasa.',
      orders: 'Una fila por cada línea de cada pedido.',
      payments: 'Cada pago, reembolso y anulación, con su método.',
      cash: 'Todo lo que entró en la caja y salió de ella.',
      hours: 'Cada turno, con sus horas.',
      products: 'Todo el catálogo. Puedes editar el archivo e importarlo de nuevo.',
      stock: 'Las existencias de hoy. Puedes editar el archivo e importarlo de nuevo.',
      customers: 'Datos de contacto, notas y puntos. Guarda este archivo en privado.',
    },
    exportCsv: 'Exportar CSV',
    failed: 'No se pudo exportar. Inténtalo de nuevo',
  },
);
