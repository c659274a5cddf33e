import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TONE_TOKENS, type Tone } from '../../config/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../config/spacing';
import { usePalette } from '../../context/AppearanceContext';
import { useDebouncedStore, useStore } from '../../hooks/useStore';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { truncateText } from '../../lib/text/truncateText';
import { Badge } from '../Badge';
import { Icon, TONE_ICONS } from '../Icon';
import { Fill, Row } from '../Layout';
import { ProgressBar, ProgressRing } from '../Progress';
import { Touchable, type ControlProps } from '../Touchable';
import { HelpText, UiText } from '../UiText';

const LISTED_MISSING_COUNT = 3;
// Keeps the counter's layout out of the frame that shows a tap's highlight.
const COUNTER_DELAY_MS = 50;

/** What is happening, or what is left to do. It keeps one height, so that the page never moves. */
export function StatusLine({ controller }: ControllerProps): ReactElement {
  return (
    <Row style={styles.line}>
      <Fill>
        {controller.isReading ? (
          <LiveStatus controller={controller} />
        ) : (
          <IdleStatus controller={controller} />
        )}
      </Fill>
      <PhraseCounter controller={controller} />
    </Row>
  );
}

function LiveStatus({ controller }: ControllerProps): ReactElement {
  const { t } = useTranslation();
  const { activity } = controller;
  if (activity === 'starting' || activity === 'finishing') {
    return (
      <HelpText testID={`recording-${activity}`} numberOfLines={1}>
        {t(`recording.${activity}`)}
      </HelpText>
    );
  }
  return (
    <Row testID="recording-live">
      {activity === 'timing' ? (
        <Badge tone="info" icon="stopwatch" label={t('recording.timing')} />
      ) : (
        <Badge tone="error" icon="radio-button-on" label={t('recording.live')} />
      )}
      {activity === 'recording' && (
        <Fill aria-hidden testID="recording-level">
          <LevelMeter controller={controller} />
        </Fill>
      )}
    </Row>
  );
}

function LevelMeter({ controller }: ControllerProps): ReactElement {
  const level = useStore(controller.transport.level);
  return <ProgressBar fraction={level} color={level < 1 ? 'done' : 'danger'} thickness={10} />;
}

function IdleStatus({ controller }: ControllerProps): ReactElement {
  const { t } = useTranslation();
  const { mode, assessment, openSheet } = controller;
  const { missingIndices, flaggedIndices, text, project } = useStore(controller.project.snapshot);
  if (mode === 'assessment' && assessment.results) {
    return (
      <StatusButton
        tone="info"
        label={t('recording.show_results')}
        testID="recording-results"
        onPress={() => openSheet({ name: 'results' })}
      />
    );
  }
  if (mode === 'assessment' || missingIndices.length + flaggedIndices.length === 0) {
    const readyKey =
      project.status === 'built' ? 'recording.ready_to_share' : 'recording.ready_to_create';
    return (
      <HelpText testID="recording-hint">
        {t(mode === 'assessment' ? 'recording.assessment_hint' : readyKey)}
      </HelpText>
    );
  }
  const missingTexts = missingIndices
    .slice(0, LISTED_MISSING_COUNT)
    .map((index) => truncateText(text.phrases[index].text));
  const label = [
    flaggedIndices.length > 0 && t('recording.flagged', { count: flaggedIndices.length }),
    missingIndices.length > 0 &&
      t('recording.missing', { count: missingIndices.length, phrases: missingTexts.join(' / ') }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <StatusButton
      tone={flaggedIndices.length > 0 ? 'warning' : 'neutral'}
      label={label}
      testID="recording-missing"
      onPress={() => openSheet({ name: 'review' })}
    />
  );
}

function StatusButton({ tone, ...control }: ControlProps & { readonly tone: Tone }): ReactElement {
  const { fill, text } = TONE_TOKENS[tone];
  return (
    <Touchable {...control} style={[styles.button, { backgroundColor: usePalette()[fill] }]}>
      {tone === 'warning' && <Icon name={TONE_ICONS.warning} color={text} size={16} />}
      <Fill>
        <UiText variant="caption" color={text} numberOfLines={1}>
          {control.label}
        </UiText>
      </Fill>
      <Icon name="chevron-up" color={text} size={16} />
    </Touchable>
  );
}

/** The position while reading or playing, and otherwise how many phrases are recorded. */
function PhraseCounter({
  controller: { transport, project, mode },
}: ControllerProps): ReactElement {
  const cursor = useDebouncedStore(transport.cursor, COUNTER_DELAY_MS);
  const { recordedCount, phraseCount } = useStore(project.snapshot).project;
  const idleCount = mode === 'authoring' ? recordedCount : 0;
  const count = cursor?.kind === 'active' ? cursor.phraseIndex + 1 : idleCount;
  return <CountChip count={count} phraseCount={phraseCount} />;
}

const CountChip = memo(function CountChip({
  count,
  phraseCount,
}: {
  readonly count: number;
  readonly phraseCount: number;
}): ReactElement {
  return (
    <>
      <ProgressRing fraction={count / phraseCount} size={22} thickness={3} />
      <Badge tone="info" label={`${count} / ${phraseCount}`} testID="recording-count" />
    </>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: MIN_TARGET_SIZE },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
});
