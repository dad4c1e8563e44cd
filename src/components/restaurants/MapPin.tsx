import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { COLORS, OUTLINE, RADII, TONES } from '@/theme';
import { HALAL_STATUS_APPEARANCES, type HalalStatus } from '@/utils/halalStatus';

interface StatusPinProps {
  status: HalalStatus;
  isSelected?: boolean;
}

interface ClusterPinProps {
  count: number;
}

interface PinFrameProps {
  size: number;
  color: string;
  children: ReactElement;
}

function PinFrame({ size, color, children }: PinFrameProps): ReactElement {
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
    </View>
  );
}

/** One restaurant on a map, with the icon and colour of its badge. */
export function StatusPin({ status, isSelected = false }: StatusPinProps): ReactElement {
  const { icon, tone } = HALAL_STATUS_APPEARANCES[status];
  return (
    <PinFrame size={isSelected ? 52 : 38} color={TONES[tone].foreground}>
      <Icon name={icon} size={isSelected ? 24 : 17} tone="inverse" />
    </PinFrame>
  );
}

export function ClusterPin({ count }: ClusterPinProps): ReactElement {
  return (
    <PinFrame size={46} color={COLORS.primary}>
      <Text variant="captionStrong" tone="inverse" allowFontScaling={false}>
        {count < 1000 ? count : `${Math.floor(count / 1000)}k+`}
      </Text>
    </PinFrame>
  );
}

const styles = StyleSheet.create({
  ring: { ...OUTLINE, padding: 2, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
