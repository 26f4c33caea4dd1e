import axios, { AxiosError } from 'axios';

const FAULTS = ['requestDropped', 'responseLost', 'gatewayTimeout'];
const REQUESTS_PER_FAULT = 6;
const GATEWAY_TIMEOUT = { status: 504, data: '', headers: {} };

const sendRequest = axios.getAdapter('http');

/** An axios adapter that fails at random while `isFaulty` is set. */
export const createFaultyNetwork = random => {
  const network = {
    isFaulty: false,
    async adapter(config) {
      if (!network.isFaulty || random.pickInteger(REQUESTS_PER_FAULT) > 0) {
        return sendRequest(config);
      }
      const fault = random.pickItem(FAULTS);
      if (fault !== 'requestDropped') {
        await Promise.allSettled([sendRequest(config)]);
      }
      const response =
        fault === 'gatewayTimeout' ? { ...GATEWAY_TIMEOUT } : undefined;
      throw new AxiosError(
        fault,
        AxiosError.ERR_NETWORK,
        config,
        null,
        response,
      );
    },
  };
  return network;
};
