import { calculateRetryDelayMs } from '../api/backoff';

const SESSION_INVALID_CLOSE_CODE = 4401;

/**
 * Reports the company's revision on connect and after each commit, and
 * reconnects with backoff. The token is the first message, never in the URL.
 *
 * @returns {() => void} closes the socket
 */
export const openRevisionSocket = ({
  apiUrl,
  token,
  createWebSocket,
  onRevision,
  onSessionInvalid,
}) => {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  const openSocket = () => {
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/socket`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onRevision(JSON.parse(data).revision);
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_INVALID_CLOSE_CODE) {
        onSessionInvalid();
        return;
      }
      failureCount += 1;
      reconnectTimer = setTimeout(
        openSocket,
        calculateRetryDelayMs(failureCount),
      );
    };
  };

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
