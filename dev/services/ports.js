import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const probePort = async port => {
  const listener = net.createServer().listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');
  const boundPort = listener.address().port;
  await once(listener.close(), 'close');
  return boundPort;
};

export const findFreePort = () => probePort(0);

export const isPortFree = port =>
  probePort(port).then(
    () => true,
    () => false,
  );

export const isUrlReachable = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );
