import { isTimezone } from '@backoffice/core';
import zones from '@vvo/tzdb/raw-time-zones.json';

/** iOS knows some zones only by another of their names, such as Asia/Calcutta for Asia/Kolkata. */
export const zoneOnThisDevice = (name: string): string =>
  isTimezone(name) ? name : (zones.find(({ group }) => group.includes(name))?.group.find(isTimezone) ?? 'UTC');
