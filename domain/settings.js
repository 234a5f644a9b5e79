// The user's settings: limits, defaults and stored schema.
import { z } from 'zod';

import { categorySchema } from './schemas.js';

export const ALERT_RADIUS_RANGE_M = { min: 50, max: 500 };
export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5 };

export const DEFAULT_SETTINGS = {
  alertRadiusM: 150,
  speechRate: 1,
  isAutoplayEnabled: true,
  isHandsFreeEnabled: false,
  isNarrativeOnlyEnabled: false,
  units: 'imperial',
  appearance: 'system',
  categories: [],
  includeInactive: false,
  isVisitedHidden: false,
  hasCompletedOnboarding: false,
};

function createRangeSchema(name, { min, max }) {
  const error = (issue) => `${name} must be in ${min}..${max}, received ${issue.input}`;
  return z.number().min(min, { error }).max(max, { error });
}

export const settingsSchema = z.object({
  alertRadiusM: createRangeSchema('alertRadiusM', ALERT_RADIUS_RANGE_M).int(),
  speechRate: createRangeSchema('speechRate', SPEECH_RATE_RANGE),
  isAutoplayEnabled: z.boolean(),
  isHandsFreeEnabled: z.boolean(),
  isNarrativeOnlyEnabled: z.boolean(),
  units: z.enum(['imperial', 'metric']),
  appearance: z.enum(['system', 'light', 'dark']),
  categories: z.array(categorySchema),
  includeInactive: z.boolean(),
  isVisitedHidden: z.boolean(),
  hasCompletedOnboarding: z.boolean(),
});
