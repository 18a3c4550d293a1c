import type { ErrorTable } from '../contract/errors';
import { LONGEST_SHIFT_HOURS } from './rules';

export const shiftsErrors = {
  shift_ends_too_early: {
    status: 400,
    en: 'A shift’s end must be after its start',
    es: 'El fin del turno debe ser posterior a su inicio',
  },
  shift_too_long: {
    status: 400,
    en: `A shift can be at most ${LONGEST_SHIFT_HOURS} hours long`,
    es: `Un turno puede durar como máximo ${LONGEST_SHIFT_HOURS} horas`,
  },
  shift_outside_stores: {
    status: 400,
    en: 'This member does not work in this store',
    es: 'Este miembro no trabaja en esta tienda',
  },
  shift_member_inactive: {
    status: 409,
    en: 'Only an active member can be given a shift',
    es: 'Solo un miembro activo puede tener un turno',
  },
  shift_overlap: {
    status: 409,
    en: 'This overlaps another shift of the same member',
    es: 'Se solapa con otro turno del mismo miembro',
  },
  shift_after_erasure: {
    status: 409,
    en: 'This person’s account will have been erased by then',
    es: 'La cuenta de esta persona ya se habrá borrado para entonces',
  },
} satisfies ErrorTable;
