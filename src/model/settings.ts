import * as z from 'zod';
import { SOURCE_IDS, sourceIdSchema } from './source';
import { rankingModeSchema } from './usage';

export const RESULT_LIMIT_RANGE = { min: 5, max: 50 } as const;

const inputPositionSchema = z.enum(['top', 'bottom']);

export const settingsSchema = z.object({
  sourceOrder: z.array(sourceIdSchema),
  disabledSources: z.array(sourceIdSchema),
  rankingMode: rankingModeSchema,
  learningOn: z.boolean(),
  initialsOn: z.boolean(),
  substringsOn: z.boolean(),
  typosOn: z.boolean(),
  resultLimit: z.int().min(RESULT_LIMIT_RANGE.min).max(RESULT_LIMIT_RANGE.max),
  pinnedSectionOn: z.boolean(),
  recentSectionOn: z.boolean(),
  inputPosition: inputPositionSchema,
  overlayInputPosition: inputPositionSchema,
  suggestionsOn: z.boolean(),
  /** Whether the user has answered the one-time request for suggestions. */
  suggestionsAsked: z.boolean(),
  answers: z.object({
    calculation: z.boolean(),
    conversion: z.boolean(),
    phoneNumber: z.boolean(),
    url: z.boolean(),
    email: z.boolean(),
    timer: z.boolean(),
  }),
  crashReports: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  sourceOrder: [...SOURCE_IDS],
  disabledSources: [],
  rankingMode: 'frequency',
  learningOn: true,
  initialsOn: true,
  substringsOn: true,
  typosOn: true,
  resultLimit: 20,
  pinnedSectionOn: true,
  recentSectionOn: true,
  inputPosition: 'top',
  overlayInputPosition: 'bottom',
  suggestionsOn: false,
  suggestionsAsked: false,
  answers: {
    calculation: true,
    conversion: true,
    phoneNumber: true,
    url: true,
    email: true,
    timer: true,
  },
  crashReports: true,
};
