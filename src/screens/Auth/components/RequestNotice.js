import { Notice } from '../../../components/common';

const MESSAGES_BY_CODE = {
  code_incorrect:
    'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code has expired or was tried too often. Send a new one.',
};

const UNREACHABLE_MESSAGE =
  'Corbel can’t reach the server. Check your connection and retry.';

export const RequestNotice = ({ isSlow, error }) => {
  if (isSlow) {
    return (
      <Notice
        tone="warning"
        icon="hourglass-top"
        message="This is taking longer than usual. Still trying…"
      />
    );
  }
  if (!error) {
    return null;
  }
  return error.isNetworkError ? (
    <Notice tone="danger" icon="cloud-off" message={UNREACHABLE_MESSAGE} />
  ) : (
    <Notice
      tone="danger"
      icon="error"
      message={MESSAGES_BY_CODE[error.code] ?? error.message}
    />
  );
};
