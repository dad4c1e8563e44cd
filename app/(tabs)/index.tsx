import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function HomeScreen(): ReactElement {
  return <Text>Dulang</Text>;
}
