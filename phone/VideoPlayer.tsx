import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoPlayerProps } from '../src/services/device/media';

export function VideoPlayer({ uri, label, testID }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);

  useEffect(() => {
    player.play();
  }, [player]);

  // The container is not `accessible`, which would hide the native controls from screen readers.
  return (
    <View role="group" aria-label={label} testID={testID} style={styles.fill}>
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores clipping and the transform of an inverted list.
        surfaceType="textureView"
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
