import { defineStrings } from '@/i18n/strings';

export const cashStrings = defineStrings({}, {});
