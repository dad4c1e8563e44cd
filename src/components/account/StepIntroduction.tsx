import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Thumbnail, type IllustrationName } from '@/components/ui';
import { SPACING, type Tint } from '@/theme';

interface StepIntroductionProps {
  illustration: IllustrationName;
  tint: Tint;
  title: string;
  children: ReactNode;
}

export function StepIntroduction({
  illustration,
  tint,
  title,
  children,
}: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Thumbnail illustration={illustration} tint={tint} size={72} />
      <Text variant="title">{title}</Text>
      <Text tone="secondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
