import { createSlice } from '@reduxjs/toolkit';

const timerSlice = createSlice({
  name: 'timer',
  initialState: null,
  reducers: { timerStored: (_state, { payload }) => payload },
});

export const { timerStored } = timerSlice.actions;
export const timerReducer = timerSlice.reducer;

/** @returns {import('./timer').Timer | null} Null until the timer is read from storage. */
export const selectTimer = state => state.timer;
