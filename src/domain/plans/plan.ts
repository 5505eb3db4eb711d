import * as z from 'zod/mini';
import { coordinateSchema } from '../geo/coordinate';

export const DIFFICULTIES = ['easy', 'moderate', 'hard', 'severe'] as const;

/** Bounded because a plan can come from a backup file, and formatting an out-of-range time throws. */
const timestampSchema = z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0)));

/** The fields that the walker edits. */
const planDetailsSchema = z.object({
  destination: z.string(),
  destinationCoordinate: z.nullable(coordinateSchema),
  startAtMs: timestampSchema,
  dueBackAtMs: timestampSchema,
  difficulty: z.enum(DIFFICULTIES),
  /** Empty, like `contactPhone`, while the plan has no contact. */
  contactName: z.string(),
  /** As typed. */
  contactPhone: z.string(),
});

/** A plan's status depends on the time, so it is derived (planStatus.ts) and never stored. */
export const planSchema = z.extend(planDetailsSchema, {
  id: z.string(),
  /** Set once the linked walk has finished. Until then the link is that walk's `planId`. */
  walkId: z.nullable(z.string()),
  /** How the walker closed the plan. */
  outcome: z.nullable(z.enum(['safelyDown', 'cancelled'])),
});

export type PlanDetails = z.infer<typeof planDetailsSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Difficulty = Plan['difficulty'];

export const hasContact = (plan: PlanDetails): boolean => plan.contactPhone !== '';
