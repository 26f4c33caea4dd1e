import { isSwitchOn, subscribeToSwitch } from './switches.js';

const isApiUrl = url =>
  new URL(url, location.href).pathname.startsWith('/api/');

const subscribeToDisconnect = listener =>
  subscribeToSwitch('offline', isOffline => isOffline && listener());

class SwitchedXMLHttpRequest extends XMLHttpRequest {
  send(body) {
    const dispatchError = () => this.dispatchEvent(new ProgressEvent('error'));
    if (isSwitchOn('offline')) {
      setTimeout(dispatchError);
      return;
    }
    const unsubscribe = subscribeToDisconnect(() => {
      dispatchError();
      this.abort();
    });
    this.addEventListener('loadend', unsubscribe);
    super.send(body);
  }
}

class SwitchedWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    if (!isApiUrl(url)) {
      return;
    }
    if (isSwitchOn('offline')) {
      this.close();
      return;
    }
    const unsubscribe = subscribeToDisconnect(() => this.close());
    this.addEventListener('close', unsubscribe);
  }
}

/**
 * Makes the offline switch fail the requests and sockets of the app, including
 * those in flight. Unlike the offline mode of the browser, it lets the page
 * reload, which simulates a restart without connectivity.
 */
export const interceptNetwork = () => {
  const browserFetch = window.fetch;
  window.fetch = async (resource, options) => {
    if (isSwitchOn('offline') && isApiUrl(resource.url ?? resource)) {
      throw new TypeError('Network request failed');
    }
    return browserFetch(resource, options);
  };
  window.XMLHttpRequest = SwitchedXMLHttpRequest;
  window.WebSocket = SwitchedWebSocket;
};
