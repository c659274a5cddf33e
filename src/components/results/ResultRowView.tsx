import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../config/colors';
import { MAX_LISTED_PHRASE_LENGTH } from '../../config/limits';
import { RADIUS, SPACE } from '../../config/spacing';
import { useStyles } from '../../context/AppearanceContext';
import type { ResultRow } from '../../lib/assessment/resultsView';
import { truncateText } from '../../lib/text/truncateText';
import { MISCUES, type Miscue } from '../../types/assessment';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Fill, Row } from '../Layout';
import { ProgressBar } from '../Progress';
import { SegmentedControl } from '../SegmentedControl';
import { joinLabel, Touchable } from '../Touchable';
import { UiText } from '../UiText';

const MISCUE_OPTIONS = ['none', ...MISCUES] as const;

interface ResultRowViewProps {
  readonly row: ResultRow;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  readonly onMark: (miscue: Miscue | 'none') => void;
}

export function ResultRowView({
  row,
  isExpanded,
  onToggle,
  onMark,
}: ResultRowViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const text = truncateText(row.text, MAX_LISTED_PHRASE_LENGTH);
  const miscueLabel = row.miscue && t(`miscues.${row.miscue}`);
  return (
    <View style={styles.row}>
      <Touchable
        label={joinLabel(text, row.duration, row.pace, miscueLabel, row.change)}
        aria-expanded={isExpanded}
        testID={`results-row-${row.phraseIndex}`}
        onPress={onToggle}
        style={styles.summary}
      >
        <Row>
          <Fill>
            <UiText>{text}</UiText>
          </Fill>
          <UiText variant="smallBold">{row.duration}</UiText>
        </Row>
        <ProgressBar fraction={row.barFraction} trackColor="track" thickness={8} />
        <Row style={styles.spread}>
          <Row wraps style={styles.notes}>
            <UiText variant="label" color="textSecondary">
              {row.pace}
            </UiText>
            {row.change !== null && <Badge tone="info" label={row.change} />}
            {miscueLabel !== undefined && <Badge tone="warning" icon="flag" label={miscueLabel} />}
          </Row>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textTertiary" size={16} />
        </Row>
      </Touchable>
      {isExpanded && (
        <SegmentedControl
          label={t('results.mark')}
          isLabelHidden
          testID="results-mark"
          options={MISCUE_OPTIONS}
          getOptionLabel={(option) => t(`miscues.${option}`)}
          value={row.miscue ?? 'none'}
          onChange={onMark}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    summary: { gap: SPACE.xs, borderRadius: RADIUS.sm, outlineOffset: SPACE.xs },
    spread: { justifyContent: 'space-between' },
    notes: { flexShrink: 1 },
  });
