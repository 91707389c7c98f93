import { openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openFile(page, stackFile(), 'Notes'));

test('the last keystroke survives leaving the screen, and a reload', async ({ page }) => {
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.pressSequentially('Query line 102');
  await page.goBack();
  await openScreen(page, 'Notes');
  await expect(note).toHaveValue('Query line 102');

  await note.press('End');
  await note.pressSequentially(' and 103');
  await page.reload();
  await expect(note).toHaveValue('Query line 102 and 103');
});

test('a paste past the limit is cut with a message, and spares the text after it', async ({ page }) => {
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('end');
  await expect(shown(page, '3 / 20,000')).toBeVisible();
  await note.press('Home');
  await page.keyboard.insertText('x'.repeat(21_000));
  await expect(page.getByRole('alert')).toContainText(
    'the last 1,003 characters of what you added did not fit',
  );
  await expect(note).toHaveValue(`${'x'.repeat(19_997)}end`);
});

test('a note stays reachable when the stored copy is gone', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Note' }).fill('Still here');
  await page.goBack();
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('store', { recursive: true }),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Open its notes' }).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Still here');
});
