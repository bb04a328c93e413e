import axios from 'axios';

/** Calls the dev server's control routes. Each method resolves to the resulting state. */
export function createControlClient(serverUrl) {
  const http = axios.create({ baseURL: `${serverUrl}/dev`, proxy: false });

  async function sendRequest(method, url, data) {
    try {
      return (await http.request({ method, url, data })).data;
    } catch (error) {
      const reason = error.response?.data?.error?.message ?? error.message;
      throw new Error(`${method} ${serverUrl}/dev${url} failed: ${reason}`, { cause: error });
    }
  }

  return {
    getState: () => sendRequest('GET', '/state'),
    advanceClock: (advanceMs) => sendRequest('POST', '/clock', { advanceMs }),
    setClockPaused: (isPaused) => sendRequest('POST', '/clock', { isPaused }),
    addEvent: (event) => sendRequest('POST', '/events', event),
    removeEvent: (eventId) => sendRequest('DELETE', `/events/${eventId}`),
    updateSettings: (settings) => sendRequest('PATCH', '/settings', settings),
    reset: () => sendRequest('POST', '/reset'),
  };
}
