import { HttpError } from '../errors.js';

/** The store does not know the purchase, or it is for another app or product. */
export class PurchaseRejectedError extends HttpError {
  constructor(reason) {
    super(422, 'purchase_rejected', `The purchase was rejected: ${reason}`);
  }
}

/** The store gave no usable answer, so nothing is known about the purchase. */
export class StoreUnavailableError extends HttpError {
  constructor(reason) {
    super(503, 'store_unavailable', `The store could not be queried: ${reason}`);
  }
}
