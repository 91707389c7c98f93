import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

test('a link to no page leads back to the tabs', async () => {
  await renderRouter('./app', { initialUrl: '/no/such/page' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Go to Library' }));
  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});
