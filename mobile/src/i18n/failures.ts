import { errorTable, formatMoney, limits } from '@backoffice/core';
import i18next, { t } from 'i18next';
import { BlockedOffline, isRefused, NotSaved, Refused, SavedEarlier, Unreachable } from '@/services/api/failures';
import { currentMembership } from '@/services/auth/session';
import { localeFor } from './locale';

export interface FailureText {
  title: string;
  detail?: string;
}

function reasonOf({ reason: { code, message, fields, details } }: Refused): string {
  const currency = currentMembership()?.currency;
  // The server states this limit in the API's minor units.
  if (code === 'amount_too_large' && currency)
    return t('amountTooLarge', { limit: formatMoney(limits.amountMinor, currency, localeFor(i18next.language)) });
  // A newer server may send a code that this build does not know.
  const reason = code in errorTable ? t(`errors:${code}`, { replace: details }) : message;
  return code === 'invalid_input' ? [reason, ...new Set(Object.values(fields ?? {}))].join('. ') : reason;
}

export function reasonsByField(error: Refused): Record<string, string> {
  const { code, fields = {} } = error.reason;
  return code === 'amount_too_large'
    ? Object.fromEntries(Object.keys(fields).map((field) => [field, reasonOf(error)]))
    : fields;
}

export function describeFailure(error: unknown, title: string): FailureText {
  if (error instanceof BlockedOffline) return { title: t('offlineBlocked'), detail: t('offlineBlockedDetail') };
  if (error instanceof SavedEarlier) return { title: t('savedEarlier'), detail: t('savedEarlierDetail') };
  if (error instanceof NotSaved) return { title, detail: t('notSaved') };
  if (error instanceof Unreachable) return { title, detail: t('unreachable') };
  if (isRefused(error, 403) && error.reason.code.endsWith('forbidden'))
    return { title: reasonOf(error), detail: t('askOwner') };
  return { title, detail: error instanceof Refused ? reasonOf(error) : undefined };
}
