import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/constants.js';

export function createApiClient(baseUrl) {
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server.');
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
