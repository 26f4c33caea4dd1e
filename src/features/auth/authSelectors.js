export const selectAuthStatus = state => state.auth.status;

export const selectAuthError = state => state.auth.error;

export const selectSession = state => state.auth.session;

export const selectSessionKey = state => state.auth.sessionKey;

export const selectToken = state => selectSession(state)?.token ?? null;

export const selectCompanyId = state => selectSession(state)?.companyId ?? null;

export const selectSessionEmail = state => selectSession(state)?.email ?? null;

export const selectIsSessionExpired = state =>
  selectSession(state)?.token === null;
