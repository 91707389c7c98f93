/** The whole policy. The stores link to a published copy of these words. */
export const PRIVACY_POLICY = [
  {
    title: 'What is collected',
    text: 'Nothing. The app has no account, advertising, analytics or tracking, and makes no network calls. Its makers receive nothing from it about you or your files.',
  },
  {
    title: 'What is stored',
    text: 'A copy of each file that you open, with its name, mapping, findings, notes, decision, comparisons, reports and exports, your load sheets, and your settings, among them the name that you last signed with. All of it stays on this device and is left out of phone backups. The app reads only the files that you pick, and never changes them.',
  },
  {
    title: 'What leaves the device',
    text: 'Only what you share, export, print or copy. It goes to the app or person that you choose, under their terms.',
  },
  {
    title: 'How to delete it',
    text: 'Your work is kept until you delete it. Deleting a file in the Library removes all that the app holds about it, and Settings can delete every file and each load sheet. Removing the app, or clearing this site’s data in a browser, removes everything. What you have shared is not recalled.',
  },
  {
    title: 'Purchase and questions',
    text: 'The store handles your purchase under its own policy, and the app sees no payment details. For questions, use the support contact on the app’s store page.',
  },
];
