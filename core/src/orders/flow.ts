import { z } from 'zod';
import { line } from '../contract/fields';
import { problem } from '../contract/problems';

export const COMPLETED = 'completed';
export const CANCELLED = 'cancelled';
export const defaultOrderFlow = ['new', 'preparing', 'ready', COMPLETED];

export const orderStatus = line(40).transform((step) => step.toLowerCase());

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
    (steps) => new Set(steps).size === steps.length,
    problem({ en: 'Each step can appear only once', es: 'Cada paso solo puede aparecer una vez' }),
  );

/** The steps that an order has yet to take. A cancelled one has none. */
export const stepsAhead = ({ flow, status }: { flow: string[]; status: string }): string[] =>
  status === CANCELLED ? [] : flow.slice(flow.indexOf(status) + 1);

/** The statuses that a new order passes through at once: the first step, and the last for a finished sale. */
export const openingSteps = (flow: string[], complete: boolean): string[] =>
  flow.filter((step, index) => index === 0 || (complete && step === COMPLETED));
