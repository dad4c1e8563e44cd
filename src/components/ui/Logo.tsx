import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface LogoProps {
  size?: number;
  /** Adds the app's name beside the mark. */
  wordmark?: boolean;
}

/** The tray under its domed cover. */
export function Logo({ size = 42, wordmark = false }: LogoProps): ReactElement {
  return (
    <View style={styles.row}>
      <Image
        aria-hidden
        accessibilityLabel=""
        source={require('../../../assets/logo.svg')}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
      {wordmark && (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.7, lineHeight: size }}
        >
          Dulang
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
