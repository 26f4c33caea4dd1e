import { createSlice } from '@reduxjs/toolkit';

const authSlice = createSlice({
  name: 'auth',
  initialState: {
    /** @type {'restoring' | 'signedOut' | 'signedIn' | 'failed'} */
    status: 'restoring',
    /** `{email, companyId, token}`; the token is null once the session has expired. */
    session: null,
    /** A new object for each opened session. Caches and tasks outside the store use it as a weak key. */
    sessionKey: {},
    error: null,
  },
  reducers: {
    /** The payload also has the account's stored `outbox`, `feed` and `company`. */
    sessionOpened(state, { payload }) {
      state.status = 'signedIn';
      state.session = payload.session;
      state.sessionKey = {};
    },
    sessionExpired(state, { payload: session }) {
      state.status = 'signedOut';
      state.session = session;
    },
    sessionClosed(state) {
      state.status = 'signedOut';
      state.session = null;
    },
    sessionRestoreFailed(state, { payload: error }) {
      state.status = 'failed';
      state.error = error;
    },
  },
});

export const {
  sessionOpened,
  sessionExpired,
  sessionClosed,
  sessionRestoreFailed,
} = authSlice.actions;
export const authReducer = authSlice.reducer;
