import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The codes that this phone created and the server has not yet confirmed as deleted. */
export const shareSlice = createSlice({
  name: 'shares',
  initialState: { codes: [] },
  reducers: {
    shareCreated(state, { payload: code }) {
      state.codes.push(code);
    },
    shareDeleted(state, { payload: deletedCode }) {
      state.codes = state.codes.filter((code) => code !== deletedCode);
    },
  },
  selectors: { selectShareCodes: (state) => state.codes },
});

export const persistedShares = {
  slice: shareSlice,
  version: 1,
  schema: z.object({ codes: z.array(z.string()) }),
};

export const { shareCreated, shareDeleted } = shareSlice.actions;

export const { selectShareCodes } = shareSlice.selectors;
