import { createAction } from '@reduxjs/toolkit';
import { sessionOpened } from '../auth/authSlice';

export const outboxStored = createAction('outbox/stored');

// Written without createSlice: Immer would traverse and freeze every position.
export const outboxReducer = (state = [], { type, payload }) => {
  switch (type) {
    case sessionOpened.type:
      return payload.outbox;
    case outboxStored.type:
      return payload;
    default:
      return state;
  }
};
