import { createSlice } from '@reduxjs/toolkit';

/** The copied rows: `{positions, isPurchase}`, or null. They last until the app closes. */
const clipboardSlice = createSlice({
  name: 'clipboard',
  initialState: null,
  reducers: {
    positionsCopied: (_state, { payload }) => payload,
  },
});

export const { positionsCopied } = clipboardSlice.actions;
export const clipboardReducer = clipboardSlice.reducer;

export const selectClipboard = state => state.clipboard;
