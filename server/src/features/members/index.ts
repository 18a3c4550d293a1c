import { accessLogHandlers } from './access-log';
import { answerHandlers } from './answers';
import { assignmentHandlers } from './assignments';
import { invitationHandlers } from './invitations';
import { listingHandlers } from './listing';
import { membershipHandlers } from './memberships';
import { roleHandlers } from './roles';
import { suspensionHandlers } from './suspension';

export const membersHandlers = [
  ...invitationHandlers,
  ...answerHandlers,
  ...listingHandlers,
  ...membershipHandlers,
  ...suspensionHandlers,
  ...roleHandlers,
  ...assignmentHandlers,
  ...accessLogHandlers,
];
