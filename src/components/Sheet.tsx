import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Fill, Row } from './Layout';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { ScrollArea } from './ScrollArea';
import type { Palette } from '../config/colors';
import { MAX_FORM_WIDTH, RADIUS, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';
import { useWindowShape } from '../hooks/useWindowShape';

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  /** The close button's ID is this with `-close`. */
  readonly testID: string;
  readonly onClose: () => void;
  /**
   * `list` content scrolls by itself and gets the full height. `text` has no control of its own.
   * `form` has a field that takes the focus. `live` changes the screen, so half of that stays in view.
   */
  readonly contentKind?: 'controls' | 'list' | 'text' | 'form' | 'live';
  readonly footer?: ReactNode;
}

export function Sheet({
  title,
  testID,
  onClose,
  contentKind = 'controls',
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isList = contentKind === 'list';
  const safePadding = {
    paddingTop: insets.top + SPACE.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // Above the keyboard of a phone in landscape, a fixed header and footer leave no room.
  const scrollsWhole = useWindowShape() === 'short' && contentKind === 'form';
  const header = (
    <Row style={styles.header}>
      <Fill>
        <OverlayTitle title={title} takesFocus={contentKind !== 'form'} />
      </Fill>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.close')}
        testID={`${testID}-close`}
        onPress={onClose}
      />
    </Row>
  );
  const footerRow = footer !== undefined && (
    <Row wraps style={styles.footer}>
      {footer}
    </Row>
  );

  return (
    <Overlay
      label={title}
      testID={testID}
      onDismiss={onClose}
      slideDistance={SPACE.hero}
      style={[styles.placement, safePadding]}
    >
      <View
        style={[
          styles.sheet,
          isList && styles.fullHeight,
          contentKind === 'live' && styles.halfHeight,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.handle} />
        {scrollsWhole ? (
          <ScrollArea contentStyle={styles.unpadded}>
            {header}
            <View style={styles.content}>{children}</View>
            {footerRow}
          </ScrollArea>
        ) : (
          <>
            {header}
            {isList ? (
              <Fill>{children}</Fill>
            ) : (
              <ScrollArea isFocusable={contentKind === 'text'} contentStyle={styles.content}>
                {children}
              </ScrollArea>
            )}
            {footerRow}
          </>
        )}
      </View>
    </Overlay>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    placement: { alignItems: 'center', justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.card,
    },
    unpadded: { gap: 0, padding: 0 },
    fullHeight: { flex: 1 },
    halfHeight: { maxHeight: '58%' },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.border,
    },
    header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.xs },
    content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
    footer: {
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });
