import { createAction, createSlice } from '@reduxjs/toolkit';

const NO_FILTERS = { catchableOnly: false, mode: null, routeIds: [] };

/** Payload: the board, 'nearby' or 'metra'. The settings slice also clears its step-free filter. */
export const filtersCleared = createAction('filters/filtersCleared');

/** The filters of each board that last until the app closes. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState: { nearby: NO_FILTERS, metra: NO_FILTERS },
  reducers: {
    filtersChanged(state, { payload: { board, ...changes } }) {
      Object.assign(state[board], changes);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(filtersCleared, (state, { payload: board }) => {
      state[board] = NO_FILTERS;
    }),
  selectors: { selectBoardFilters: (state, board) => state[board] },
});

export const { filtersChanged } = filtersSlice.actions;
export const { selectBoardFilters } = filtersSlice.selectors;
