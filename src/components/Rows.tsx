import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { Card, Fill } from './Layout';
import { joinLabel, Touchable, type ControlProps } from './Touchable';
import { UiText } from './UiText';
import type { Palette, Tone } from '../config/colors';
import { RADIUS, SPACE } from '../config/spacing';
import { useStyles } from '../context/AppearanceContext';

interface RowContentProps {
  readonly label: string;
  readonly icon: IconName;
  readonly description?: string;
  readonly tone?: Tone;
}

/** A card of rows with a rule between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.rule}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** Pads any other content to sit in a `RowGroup`. */
export function ContentRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles(createStyles).contentRow}>{children}</View>;
}

interface ActionRowProps extends ControlProps, RowContentProps {
  /** Shown at the end of the row. */
  readonly value?: string;
}

export function ActionRow({
  testID,
  onPress,
  disabled,
  value,
  ...content
}: ActionRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={joinLabel(content.label, value, content.description)}
      testID={testID}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent {...content} />
      {value !== undefined && (
        <UiText variant="label" color="textSecondary">
          {value}
        </UiText>
      )}
      <Icon name="chevron-forward" color="textTertiary" size={18} />
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  readonly testID: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function ToggleRow({ testID, value, onChange, ...content }: ToggleRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={joinLabel(content.label, content.description)}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.switchTrack, value && styles.switchTrackOn]}>
        <View style={styles.switchThumb}>
          {value && <Icon name="checkmark" color="primary" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

function RowContent({ label, icon, description, tone }: RowContentProps): ReactElement {
  return (
    <>
      <IconTile name={icon} size={38} tone={tone} />
      <Fill>
        <UiText variant="smallBold">{label}</UiText>
        {description !== undefined && (
          <UiText variant="caption" color="textSecondary">
            {description}
          </UiText>
        )}
      </Fill>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { gap: 0, padding: 0 },
    rule: { borderTopWidth: 1, borderTopColor: palette.border },
    contentRow: { gap: SPACE.sm, padding: SPACE.md },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: 62,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.lg,
    },
    switchTrack: {
      width: 50,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.inputEdge,
    },
    switchTrackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
    switchThumb: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.card,
    },
  });
