import { NetworkError } from '@fieldvouch/fakes';
import axios, { AxiosError } from 'axios';

function convertRequest(config) {
  return {
    method: config.method.toUpperCase(),
    url: axios.getUri({ url: config.url, params: config.params }),
    token: config.headers.Authorization?.replace('Bearer ', ''),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Returns an axios adapter that sends each request through a `TestNetwork`. */
export function createHttpAdapter(network) {
  return async (config) => {
    const { status, body } = await network.sendRequest(convertRequest(config)).catch((error) => {
      if (!(error instanceof NetworkError)) throw error;
      throw new AxiosError(error.message, error.isTimeout ? 'ECONNABORTED' : 'ERR_NETWORK', config);
    });
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, config, statusText: '', headers: {} };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(
      `Request failed: status=${status}`,
      'ERR_BAD_RESPONSE',
      config,
      null,
      response,
    );
  };
}
