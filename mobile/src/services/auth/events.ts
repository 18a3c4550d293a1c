/** What the API client tells the session. `watchAccess` listens; the client cannot import it without a cycle. */
export const accessEvents = {
  /** Something suggests that the person's rights have changed. */
  onDoubt: (): void => undefined,
  onSignInEnded: (): void => undefined,
};
