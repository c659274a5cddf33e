import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { ProgressRing } from './Progress';
import { ScrollArea } from './ScrollArea';
import type { ControlProps } from './Touchable';
import { UiText } from './UiText';
import type { Palette } from '../config/colors';
import { MAX_DIALOG_WIDTH, SPACE } from '../config/spacing';
import { usePalette, useStyles } from '../context/AppearanceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { RunningTask } from '../hooks/useLongTask';
import { useStore } from '../hooks/useStore';

const ANNOUNCEMENT_STEP_PERCENT = 25;

export function TaskProgress({ task }: { readonly task: RunningTask }): ReactElement {
  const { t } = useTranslation();
  const progress = useStore(task.progress);
  const fraction = progress ? progress.completed / Math.max(1, progress.total) : 0;
  const percent = Math.floor(fraction * 100);
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);
  useAnnouncement(announcedPercent > 0 ? `${announcedPercent}%` : null);

  return (
    <GradientPanel
      testID="progress"
      title={task.title}
      message={
        progress ? t(`progress.${progress.step}`, { replace: progress }) : t('progress.preparing')
      }
      fraction={fraction}
      ringContent={
        <UiText variant="title" color="onGradient">
          {`${percent}%`}
        </UiText>
      }
      dismissAction={{
        label: t('common.cancel'),
        testID: 'progress-cancel',
        onPress: task.cancelTask,
      }}
    />
  );
}

interface GradientPanelProps {
  readonly testID: string;
  readonly title: string;
  readonly message: string;
  readonly fraction: number;
  readonly ringContent: ReactNode;
  readonly mainAction?: ControlProps;
  readonly dismissAction: ControlProps;
}

/** The full-window panel on which long work runs and ends. */
export function GradientPanel({
  testID,
  title,
  message,
  fraction,
  ringContent,
  mainAction,
  dismissAction,
}: GradientPanelProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <Overlay label={title} testID={testID} onDismiss={dismissAction.onPress}>
      <StatusBar style="light" />
      <LinearGradient
        colors={[palette.gradientStart, palette.gradientMiddle, palette.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.fill}
      >
        <SafeAreaView style={styles.fill}>
          <ScrollArea contentStyle={styles.content}>
            <ProgressRing
              fraction={fraction}
              size={160}
              thickness={10}
              color="onGradient"
              trackColor="gradientTrack"
            >
              {ringContent}
            </ProgressRing>
            <OverlayTitle title={title} color="onGradient" isCentered />
            <UiText color="onGradient" isCentered>
              {message}
            </UiText>
            {mainAction && (
              <Button {...mainAction} variant="primaryOnGradient" style={styles.button} />
            )}
            <Button {...dismissAction} variant="outlineOnGradient" style={styles.button} />
          </ScrollArea>
        </SafeAreaView>
      </LinearGradient>
    </Overlay>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: {
      maxWidth: MAX_DIALOG_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.lg,
      padding: SPACE.xxl,
    },
    button: { alignSelf: 'stretch', outlineColor: palette.highlight },
  });
