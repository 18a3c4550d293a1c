import { accessLogHandlers } from './access-log';
import { answerHandlers } from './answers';
import { invitationHandlers } from './invitations';
import { membershipHandlers } from './memberships';

export const membersHandlers = [...invitationHandlers, ...answerHandlers, ...membershipHandlers, ...accessLogHandlers];
