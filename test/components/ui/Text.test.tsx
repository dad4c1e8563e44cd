import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';

test('aria-live makes the native text a live region', () => {
  render(<Text aria-live="polite">3 results</Text>);

  expect(screen.getByText('3 results')).toHaveProp('accessibilityLiveRegion', 'polite');
});
