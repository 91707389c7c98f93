/** The file is refused. `reason` says why, in words for the user. */
export class NotSegyError extends Error {
  constructor(
    readonly reason: string,
    /** Overrides might open it: it is long enough, and is not known to be something else. */
    readonly mightBeSegy: boolean = false,
  ) {
    super('Not a valid SEG-Y file');
  }
}
