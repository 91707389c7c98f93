/** The file is refused. `reason` says why, in words for the user. */
export class NotSegyError extends Error {
  constructor(readonly reason: string) {
    super('Not a valid SEG-Y file');
  }
}
