import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { IconTile, TONE_ICONS } from './Icon';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { ScrollArea } from './ScrollArea';
import { UiText } from './UiText';
import type { Palette } from '../config/colors';
import { MAX_DIALOG_WIDTH, RADIUS, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';
import {
  DialogContext,
  type DialogAnswer,
  type DialogRequest,
  type OpenDialog,
} from '../context/DialogContext';

interface PendingDialog extends DialogRequest {
  readonly id: number;
  readonly onAnswer: (answer: DialogAnswer) => void;
}

/** Shows every confirmation and notice of the app, one at a time. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const nextIdRef = useRef(0);

  const openDialog = useCallback<OpenDialog>(
    (request) =>
      new Promise((resolve) => {
        const id = nextIdRef.current++;
        function onAnswer(answer: DialogAnswer): void {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.id !== id));
          resolve(answer);
        }
        setQueue((dialogs) => [...dialogs, { ...request, id, onAnswer }]);
      }),
    [],
  );

  return (
    <DialogContext value={openDialog}>
      {children}
      {queue.length > 0 && <Dialog key={queue[0].id} {...queue[0]} />}
    </DialogContext>
  );
}

function Dialog({
  tone,
  title,
  message,
  confirmLabel,
  isDestructive,
  alternativeLabel,
  cancelLabel,
  onAnswer,
}: PendingDialog): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      testID="dialog"
      onDismiss={() => onAnswer('cancel')}
      style={styles.placement}
    >
      <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollArea contentStyle={styles.content}>
          <View style={styles.iconContainer}>
            <IconTile name={TONE_ICONS[tone]} tone={tone} size={64} />
          </View>
          <OverlayTitle title={title} isCentered />
          <UiText color="textSecondary" isCentered style={styles.message}>
            {message}
          </UiText>
          <Button
            label={confirmLabel}
            testID="dialog-confirm"
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer('confirm')}
          />
          {alternativeLabel !== undefined && (
            <Button
              label={alternativeLabel}
              testID="dialog-alternative"
              variant="secondary"
              onPress={() => onAnswer('alternative')}
            />
          )}
          {cancelLabel !== undefined && (
            <Button
              label={cancelLabel}
              testID="dialog-cancel"
              variant="outline"
              onPress={() => onAnswer('cancel')}
            />
          )}
        </ScrollArea>
      </View>
    </Overlay>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    placement: { alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_DIALOG_WIDTH,
      borderRadius: RADIUS.xl,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    content: { padding: SPACE.xl },
    iconContainer: { alignItems: 'center' },
    message: { marginBottom: SPACE.sm },
  });
