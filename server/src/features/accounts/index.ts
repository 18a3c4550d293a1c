import { deletionHandlers } from './deletion';
import { deviceHandlers } from './devices';
import { passwordHandlers } from './passwords';
import { profileHandlers } from './profile';
import { signInHandlers } from './sign-ins';
import { outcomeHandlers } from './writes';

export const accountsHandlers = [
  ...signInHandlers,
  ...passwordHandlers,
  ...profileHandlers,
  ...deviceHandlers,
  ...deletionHandlers,
  ...outcomeHandlers,
];
