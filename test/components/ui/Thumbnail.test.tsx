import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Illustration, Thumbnail } from '@/components/ui';

function createThumbnail(photo: string) {
  return <Thumbnail photo={photo} illustration="curry" tint="green" />;
}

beforeEach(() => {
  render(createThumbnail('https://dulang.test/missing.jpg'));
  act(() => screen.UNSAFE_getByType(Image).props.onError());
});

test('falls back to the illustration when the photo fails to load', () => {
  expect(screen.UNSAFE_getByType(Illustration).props.name).toBe('curry');
});

test('shows the next photo after a failure when its row is recycled', () => {
  screen.rerender(createThumbnail('https://dulang.test/next.jpg'));

  expect(screen.UNSAFE_getByType(Image).props.source).toBe('https://dulang.test/next.jpg');
});
