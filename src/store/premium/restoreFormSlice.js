import { createSlice } from '@reduxjs/toolkit';
import { subscriptionRestored } from './billingThunks.js';

/** Keeps a half-typed recovery code when the rider leaves the form. It is never stored. */
export const restoreFormSlice = createSlice({
  name: 'restoreForm',
  initialState: { typedCode: '' },
  reducers: {
    recoveryCodeTyped: (_state, { payload: typedCode }) => ({ typedCode }),
  },
  extraReducers(builder) {
    builder.addCase(subscriptionRestored, () => ({ typedCode: '' }));
  },
  selectors: { selectTypedCode: (state) => state.typedCode },
});

export const { recoveryCodeTyped } = restoreFormSlice.actions;

export const { selectTypedCode } = restoreFormSlice.selectors;
