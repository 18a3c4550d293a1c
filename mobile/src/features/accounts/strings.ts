import { defineStrings } from '@/i18n/strings';

export const accountsStrings = defineStrings(
  {
    profile: 'Profile',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed. Your other devices were signed out.',
    language: 'Language',
    signOut: 'Sign out',
    everywhere: 'Sign out everywhere',
    everywhereDetail: 'Every phone, browser and till that uses this account is signed out, this one too.',
    deletion: 'Request data deletion',
    deletionDetail:
      'You are signed out everywhere. After {{days}} days your account is erased, with every brand in which you are the only member.',
    request: 'Request',
    requested: 'Deletion requested. To keep the account, sign in within {{days}} days.',
    transferBrand: 'Transfer {{brand}}',
    pendingDetail: 'It will be erased for good after {{time}}, unless you withdraw the request.',
    pending: 'This account is waiting to be erased',
    withdraw: 'Withdraw the request',
  },
  {
    profile: 'Perfil',
    changePassword: 'Cambiar la contraseña',
    currentPassword: 'Contraseña actual',
    passwordChanged: 'Contraseña cambiada. Se cerraron tus otras sesiones.',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    everywhere: 'Cerrar todas las sesiones',
    everywhereDetail: 'Se cierra la sesión en cada teléfono, navegador y caja que use esta cuenta, también aquí.',
    deletion: 'Solicitar el borrado de datos',
    deletionDetail:
      'Se cierran todas tus sesiones. A los {{days}} días se borra tu cuenta, junto con las marcas en las que no haya más miembros.',
    request: 'Solicitar',
    requested: 'Borrado solicitado. Para conservar la cuenta, inicia sesión antes de {{days}} días.',
    transferBrand: 'Transferir {{brand}}',
    pendingDetail: 'Se borrará para siempre a partir del {{time}}, salvo que retires la solicitud.',
    pending: 'Esta cuenta está pendiente de borrado',
    withdraw: 'Retirar la solicitud',
  },
);
