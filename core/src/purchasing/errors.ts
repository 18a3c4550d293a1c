import type { ErrorTable } from '../contract/errors';

export const purchasingErrors = {
  supplier_in_use: {
    status: 409,
    en: 'A supplier with purchase orders cannot be deleted',
    es: 'No se puede eliminar un proveedor que tiene órdenes de compra',
  },
  supplier_archived: {
    status: 409,
    en: 'This supplier is archived. Restore it, or choose another',
    es: 'Este proveedor está archivado. Restáuralo o elige otro',
  },
  purchase_unfinished: {
    status: 409,
    en: 'First receive, close or cancel these purchase orders: {{orders}}',
    es: 'Primero recibe, cierra o cancela estas órdenes de compra: {{orders}}',
  },
  purchase_unfinished_elsewhere: {
    status: 409,
    en: 'This supplier has an unfinished purchase order that you cannot open. Ask an owner',
    es: 'Este proveedor tiene una orden de compra sin terminar que no puedes abrir. Consulta a un propietario',
  },
  purchase_not_draft: {
    status: 409,
    en: 'This purchase order is no longer a draft',
    es: 'Esta orden de compra ya no es un borrador',
  },
  purchase_not_open: {
    status: 409,
    en: 'Only a sent or partly received purchase order can be received',
    es: 'Solo se puede recibir una orden de compra enviada o recibida en parte',
  },
  purchase_not_closable: {
    status: 409,
    en: 'Only a received or partly received purchase order can be closed',
    es: 'Solo se puede cerrar una orden de compra recibida, del todo o en parte',
  },
  purchase_not_cancellable: {
    status: 409,
    en: 'Only a draft or a sent purchase order with no receipt can be cancelled',
    es: 'Solo se puede cancelar un borrador o una orden de compra enviada sin recepciones',
  },
  receipt_too_large: {
    status: 409,
    en: 'Only {{remaining}} {{unit}} left to receive',
    es: 'Solo faltan {{remaining}} {{unit}} por recibir',
  },
} satisfies ErrorTable;
