import { useFormat } from './use-format';

/** When something was done and, where it is known, by whom. */
export function useByline(): (deed: { at: string; userName?: string | null }) => string {
  const { dated, person } = useFormat();
  return ({ at, userName }) => {
    const when = dated(at, { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' });
    return userName ? `${when} · ${person(userName)}` : when;
  };
}
