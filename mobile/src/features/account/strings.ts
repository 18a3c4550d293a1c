import { defineStrings } from '@/i18n/strings';

export const accountStrings = defineStrings(
  {
    profile: 'Profile',
    changePassword: 'Change password',
    passwordChanged: 'Password changed. Your other devices were signed out.',
    language: 'Language',
    signOut: 'Sign out',
    everywhere: 'Sign out everywhere',
    deletion: 'Request data deletion',
    deletionDetail:
      'You are signed out everywhere. After {{days}} days your account is erased, with every brand in which you are the only member.',
    request: 'Request',
    pending: 'This account is waiting to be erased',
    withdraw: 'Withdraw the request',
  },
  {
    profile: 'Perfil',
    changePassword: 'Cambiar la contraseña',
    passwordChanged: 'Contraseña cambiada. Se cerraron tus otras sesiones.',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    everywhere: 'Cerrar todas las sesiones',
    deletion: 'Solicitar el borrado de datos',
    deletionDetail:
      'Se cierran todas tus sesiones. A los {{days}} días se borra tu cuenta, junto con las marcas en las que no haya más miembros.',
    request: 'Solicitar',
    pending: 'Esta cuenta está pendiente de borrado',
    withdraw: 'Retirar la solicitud',
  },
);
