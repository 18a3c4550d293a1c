import { defineStrings } from '@/i18n/strings';

export const alertsStrings = defineStrings(
  {
    title: 'Low-stock alerts',
    hint: 'Tells you when an item reaches its reorder level, while the app is open',
    blocked: 'Notifications are off for this app',
    blockedDetail: 'Allow them in the phone’s settings to get these alerts.',
    oneLow: 'Low stock: {{name}}',
    left: '{{quantity}} left',
    leftIn: '{{quantity}} left in {{store}}',
    severalLow: 'Low stock: {{number}} items',
  },
  {
    title: 'Avisos de stock bajo',
    hint: 'Te avisa cuando un artículo llega a su nivel de reposición, con la app abierta',
    blocked: 'Las notificaciones de esta app están desactivadas',
    blockedDetail: 'Permítelas en los ajustes del teléfono para recibir estos avisos.',
    oneLow: 'Stock bajo: {{name}}',
    left: 'Quedan {{quantity}}',
    leftIn: 'Quedan {{quantity}} en {{store}}',
    severalLow: 'Stock bajo: {{number}} artículos',
  },
);
