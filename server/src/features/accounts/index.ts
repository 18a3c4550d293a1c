import { deletionHandlers } from './deletion';
import { passwordHandlers } from './passwords';
import { profileHandlers } from './profile';
import { signInHandlers } from './sign-ins';

export const accountsHandlers = [...signInHandlers, ...passwordHandlers, ...profileHandlers, ...deletionHandlers];
