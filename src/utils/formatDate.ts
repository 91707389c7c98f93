/** "6 Jan 2027", in the device's time zone: a month in letters cannot be misread. */
export function formatDate(isoTime: string): string {
  return new Date(isoTime).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
}
