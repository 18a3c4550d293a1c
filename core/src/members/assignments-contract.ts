import { z } from 'zod';
import { resource } from '../contract/crud';
import { id, instant } from '../contract/fields';
import { brandList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { roleAndStores, shownGrant } from './grant-fields';

export const assignmentEntity = shownGrant.extend({
  id: z.string(),
  memberId: z.string(),
  startsAt: z.string().nullable(),
  endsAt: z.string().nullable(),
});
export type Assignment = z.output<typeof assignmentEntity>;

const assignmentFields = roleAndStores
  .safeExtend({ memberId: id, startsAt: instant.nullish(), endsAt: instant.nullish() })
  .refine(
    ({ role }) => role !== 'owner',
    problem({ en: 'A further role cannot be Owner', es: 'Un rol adicional no puede ser Propietario' }, 'role'),
  )
  .refine(
    ({ startsAt, endsAt }) => !startsAt || !endsAt || startsAt < endsAt,
    problem({ en: 'The end must be after the start', es: 'El fin debe ser posterior al inicio' }, 'endsAt'),
  );

const assignments = resource({
  noun: 'assignment',
  path: '/assignments',
  record: 'assignments',
  entity: assignmentEntity,
  read: 'assignments.manage',
  write: 'assignments.manage',
});

export const assignmentRoutes = {
  listAssignments: assignments.list(brandList({ memberId: id.optional() })),
  createAssignment: route({
    ...assignments.create(assignmentFields),
    scopedBy: { field: 'memberId', record: 'memberships' },
    changesAccess: true,
  }),
  deleteAssignment: route({ ...assignments.remove, changesAccess: true }),
};
