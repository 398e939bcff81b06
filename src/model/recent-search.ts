import * as z from 'zod';

/** A query that the user ran in an app. It is shown as a shortcut with this `id`. */
export const recentSearchSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  query: z.string(),
  createdAt: z.number(),
  expiresAt: z.number(),
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;
