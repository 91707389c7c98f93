const DATE = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

/** "6 Jan 2027", in the device's time zone: a month in letters cannot be misread. */
export function formatDate(isoTime: string): string {
  return DATE.format(new Date(isoTime));
}
