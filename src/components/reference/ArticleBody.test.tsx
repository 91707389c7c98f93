import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { ARTICLES } from '@/src/libs/reference';
import { ArticleBody } from './ArticleBody';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

test.each(ARTICLES)('$id renders with no markdown left over', async ({ body }) => {
  await render(<ArticleBody markdown={body} />);
  expect(screen.queryAllByText(/\w/).length).toBeGreaterThan(3);
  expect(screen.queryAllByText(/[*|`#]|\]\(|undefined/)).toEqual([]);
});

test('a web address is not opened, and an image is not loaded', async () => {
  await render(<ArticleBody markdown="[out](https://example.invalid) ![](https://example.invalid/a.png)" />);
  await fireEvent.press(screen.getByRole('link', { name: 'out' }));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/reference/[id]',
    params: { id: 'https://example.invalid' },
  });
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(JSON.stringify(screen.toJSON())).not.toContain('a.png');
});
