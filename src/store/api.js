import { createApi } from '@reduxjs/toolkit/query';
import { RECOVERY_CODE_KEY } from '../config/constants.js';

/**
 * Sends an axios request config through services.api. `requiresPremium` adds the recovery code.
 * An error is { kind: 'network' | 'http' | 'malformed', status?, code? }.
 */
async function sendRequest({ requiresPremium, ...config }, { extra: services, signal }) {
  const headers = { ...config.headers };
  if (requiresPremium) {
    headers.Authorization = `Bearer ${await services.secureStorage.getItem(RECOVERY_CODE_KEY)}`;
  }
  try {
    const response = await services.api.request({ ...config, headers, signal });
    return { data: response.data };
  } catch ({ response }) {
    if (!response) return { error: { kind: 'network' } };
    return { error: { kind: 'http', status: response.status, code: response.data?.error?.code } };
  }
}

/** Each area injects its endpoints, with a zod responseSchema. */
export const api = createApi({
  baseQuery: sendRequest,
  catchSchemaFailure: () => ({ kind: 'malformed' }),
  endpoints: () => ({}),
});

/** Thunk: requests a query endpoint now. Resolves to its data, or rejects with the error above. */
export const fetchQuery = (endpoint, argument) => (dispatch) => {
  // Without a subscription, the expiry of the previous cached result would abort this request.
  const request = dispatch(endpoint.initiate(argument, { forceRefetch: true }));
  return request.unwrap().finally(request.unsubscribe);
};

/** Thunk: the same for a mutation endpoint. */
export const sendMutation = (endpoint, argument) => (dispatch) =>
  dispatch(endpoint.initiate(argument, { track: false })).unwrap();
