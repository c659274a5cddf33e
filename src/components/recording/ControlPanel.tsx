import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StatusLine } from './StatusLine';
import { TransportRow } from './TransportRow';
import type { Palette } from '../../config/colors';
import { GUTTER, SPACE } from '../../config/spacing';
import { useStyles } from '../../context/AppearanceContext';
import { useControlsDirection } from '../../hooks/useControlsDirection';
import { RECORDING_MODES, type ControllerProps } from '../../hooks/useRecordingController';
import type { RecordButtonHandlers } from '../../hooks/useRecordingInput';
import { useWindowShape } from '../../hooks/useWindowShape';
import { SegmentedControl } from '../SegmentedControl';

const SIDE_PANEL_WIDTH = 300;

interface ControlPanelProps extends ControllerProps, PropsWithChildren {
  readonly recordHandlers: RecordButtonHandlers;
}

/** A bar below the page, or a column beside it in a short window. `children` scroll with its options. */
export function ControlPanel({
  controller,
  recordHandlers,
  children,
}: ControlPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const shape = useWindowShape();
  const getControlsDirection = useControlsDirection();
  const isWide = shape === 'wide';
  return (
    <View
      style={[
        styles.panel,
        styles[shape],
        { flexDirection: getControlsDirection(isWide ? 'row' : 'column') },
      ]}
    >
      <View style={[styles.transport, isWide && styles.wideTransport]}>
        <TransportRow controller={controller} recordHandlers={recordHandlers} />
      </View>
      <ScrollView
        tabIndex={-1}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.options, isWide && styles.wideOptions]}
      >
        <View style={isWide && styles.wideStatus}>
          <StatusLine controller={controller} />
        </View>
        <SegmentedControl
          label={t('recording.mode')}
          isLabelHidden
          testID="recording-mode"
          options={RECORDING_MODES}
          getOptionLabel={(mode) => t(`recording.mode_${mode}`)}
          value={controller.mode}
          disabled={controller.isReading}
          onChange={(mode) => void controller.switchMode(mode)}
        />
        {children}
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    narrow: { maxHeight: '45%', borderTopWidth: 1 },
    short: { width: SIDE_PANEL_WIDTH, maxWidth: '50%', borderLeftWidth: 1 },
    wide: { borderTopWidth: 1 },
    transport: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
    wideTransport: { width: '40%' },
    options: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: 2 },
    wideOptions: {
      flexGrow: 1,
      flexDirection: 'row-reverse',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      paddingBottom: SPACE.sm,
    },
    wideStatus: { flexGrow: 1, flexBasis: 220 },
  });
