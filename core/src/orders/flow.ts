import { z } from 'zod';
import { line } from '../contract/fields';
import { problem } from '../contract/problems';

export const COMPLETED = 'completed';
export const CANCELLED = 'cancelled';
const NEW = 'new';
export const defaultOrderFlow = [NEW, 'preparing', 'ready', COMPLETED];

export const isSameStep = (one: string, other: string): boolean => one.toLowerCase() === other.toLowerCase();

export const builtInStatuses = [...defaultOrderFlow, CANCELLED];

/** A built-in status in any letter case is that status. A shop's own step stays as it was typed. */
export const orderStatus = line(40).transform(
  (step) => builtInStatuses.find((status) => isSameStep(status, step)) ?? step,
);

export const orderFlow = z
  .array(orderStatus)
  .min(1)
  .max(20)
  .refine(
    (steps) => steps[steps.length - 1] === COMPLETED,
    problem({ en: '“completed” is always the last step', es: '«completed» es siempre el último paso' }),
  )
  .refine(
    (steps) => !steps.includes(CANCELLED),
    problem({ en: '“cancelled” is not a step', es: '«cancelled» no es un paso' }),
  )
  .refine(
    (steps) => new Set(steps.map((step) => step.toLowerCase())).size === steps.length,
    problem({ en: 'Each step can appear only once', es: 'Cada paso solo puede aparecer una vez' }),
  );

/** The steps that an order has yet to take. A cancelled one has none. */
export const stepsAhead = ({ flow, status }: { flow: string[]; status: string }): string[] =>
  status === CANCELLED ? [] : flow.slice(flow.indexOf(status) + 1);

/** Somebody must see an online order before it is done, so its flow always has a step before the last. */
export const onlineFlow = (flow: string[]): string[] => (flow.length > 1 ? flow : [NEW, ...flow]);

/** The statuses that a new order passes through at once: the first step, and the last for a finished sale. */
export const openingSteps = (flow: string[], complete: boolean): string[] =>
  flow.filter((step, index) => index === 0 || (complete && step === COMPLETED));
