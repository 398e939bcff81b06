import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_THEME, type Theme } from '../../model/theme';

export const themeSlice = createSlice({
  name: 'theme',
  initialState: DEFAULT_THEME,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<Partial<Theme>>) {
      Object.assign(state, payload);
    },
  },
});

export const wallpaperSlice = createSlice({
  name: 'wallpaper',
  initialState: { color: null as string | null },
  reducers: {
    wallpaperRead(state, { payload }: PayloadAction<string | null>) {
      state.color = payload;
    },
  },
});

export const { themeChanged } = themeSlice.actions;
export const { wallpaperRead } = wallpaperSlice.actions;
