import { getStopCatalog } from '../store/stopCatalog.js';
import { useServices } from './useServices.js';

export const useStopCatalog = () => getStopCatalog(useServices());
