import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  type RecentSearch,
  recentSearchSchema,
} from '../../model/recent-search';

export const recentSearchesSchema = z.object({
  searches: z.array(recentSearchSchema),
});

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] as RecentSearch[] },
  reducers: {},
});
