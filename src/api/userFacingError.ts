/** An error whose `message` is written for the app's user and is shown as it is. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    /** The platform's error, shown under `message`. */
    override readonly cause?: unknown,
  ) {
    super(message);
    this.name = 'UserFacingError';
  }
}
