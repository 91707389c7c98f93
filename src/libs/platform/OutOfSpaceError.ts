/** What `write` and `storeAt` throw on a full disk, on every platform. */
export class OutOfSpaceError extends Error {
  override name = 'OutOfSpaceError';

  constructor(message = 'The device has no space left.', options?: ErrorOptions) {
    super(message, options);
  }
}
