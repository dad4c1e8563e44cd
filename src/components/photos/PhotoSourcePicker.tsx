import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { Banner, ButtonRow, ListGroup, ListRow, OptionTile, Sheet, Text } from '@/components/ui';
import { RADII } from '@/theme';

import { ServerPhoto } from './ServerPhoto';
import { usePhotoSelection } from './usePhotoSelection';

interface PhotoSourcePickerProps {
  /** The most photos that one selection can return; at least 1. */
  limit: number;
  /** Receives the URIs of compressed temporary files, before `onClose`. */
  onSelect: (uris: string[]) => void;
  onClose: () => void;
}

/** A sheet that offers the camera and the gallery. It opens when mounted; unmount it on close. */
export function PhotoSourcePicker({
  limit,
  onSelect,
  onClose,
}: PhotoSourcePickerProps): ReactElement {
  const { externalApps } = useAdapters();
  const selection = usePhotoSelection(limit, (uris) => {
    onSelect(uris);
    onClose();
  });
  const [recoveredUri] = selection.recoveredUris;

  return (
    <Sheet
      visible
      title={limit > 1 ? 'Add photos' : 'Add a photo'}
      dismissible={!selection.isPending}
      onClose={onClose}
    >
      <ButtonRow>
        <OptionTile
          title="Camera"
          caption="Take a photo"
          illustration="camera"
          disabled={selection.isPending || selection.isCameraBlocked}
          onPress={() => selection.select('camera')}
        />
        <OptionTile
          title="Gallery"
          caption={limit > 1 ? `Choose up to ${limit}` : 'Choose one'}
          illustration="picture"
          disabled={selection.isPending}
          onPress={() => selection.select('gallery')}
        />
      </ButtonRow>
      {/* Offered, never added automatically: it may have been taken for a different form. */}
      {recoveredUri !== undefined && (
        <ListGroup>
          <ListRow
            title="Use what you last picked"
            subtitle="Dulang closed before it was added"
            leading={<ServerPhoto url={recoveredUri} label="" style={styles.recoveredPhoto} />}
            disabled={selection.isPending}
            onPress={() => selection.select('recovered')}
          />
        </ListGroup>
      )}
      {selection.isPending && <Banner icon="hourglass-outline" message="Preparing…" />}
      {selection.hasFailed && (
        <Banner tone="danger" message="We couldn't add that photo. Try again, or use another." />
      )}
      {selection.needsCameraPermission && (
        <Text variant="caption" tone="secondary" align="center">
          Dulang will ask to use your camera, only to take the photos you add.
        </Text>
      )}
      {selection.isCameraBlocked && (
        <Banner
          tone="warning"
          title="Camera access is off."
          message="Turn it on in Settings, or choose from your gallery."
          action={{ label: 'Open Settings', onPress: () => void externalApps.openSettings() }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recoveredPhoto: { width: 48, height: 48, borderRadius: RADII.input },
});
