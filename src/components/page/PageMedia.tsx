import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePage } from './PageContext';
import { useServices } from '../../context/ServicesContext';
import { useMediaUris } from '../../hooks/useMediaUris';
import type { MediaItem } from '../../types/project';
import { Badge } from '../Badge';
import { IconTile } from '../Icon';
import { Touchable } from '../Touchable';

export function PageMedia({ item }: { readonly item: MediaItem }): ReactElement | null {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const { transport, isInteractive } = usePage();
  const uris = useMediaUris(item);
  const [isVideoOpen, setIsVideoOpen] = useState(false);
  const name = t(`media.${item.kind}_name`, { number: item.order + 1 });
  const label = item.description || name;
  const testID = `recording-media-${item.order}`;

  // A video player takes over the audio session, so it gives way to its poster before the
  // microphone or a clip starts.
  useEffect(() => transport.activity.subscribe(() => setIsVideoOpen(false)), [transport]);
  if (isVideoOpen && !isInteractive) setIsVideoOpen(false);

  if (uris === undefined) return null;
  if (uris === null) {
    return (
      <View style={styles.frame}>
        <Badge
          tone="error"
          icon="alert-circle"
          label={t('media.missing_inline', { name })}
          testID={`${testID}-missing`}
        />
      </View>
    );
  }
  if (isVideoOpen)
    return <VideoPlayer uri={uris.fileUri} label={label} testID={`${testID}-player`} />;

  const still = (
    <Image
      source={{ uri: uris.stillUri }}
      contentFit="contain"
      accessible={item.kind === 'image'}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
  if (item.kind === 'image') {
    return (
      <View testID={testID} style={styles.frame}>
        {still}
      </View>
    );
  }
  return (
    <Touchable
      label={t('media.play_video', { name: label })}
      testID={testID}
      disabled={!isInteractive}
      onPress={() => {
        transport.stopActivity();
        setIsVideoOpen(true);
      }}
      style={[styles.frame, !isInteractive && styles.undimmed]}
    >
      {still}
      {isInteractive && <IconTile name="play" size={56} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  undimmed: { opacity: 1 },
});
