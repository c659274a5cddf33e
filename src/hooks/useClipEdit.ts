import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useStableCallback } from './useStableCallback';
import type { RecordingController } from './useRecordingController';
import { useServices } from '../context/ServicesContext';
import { areContiguous, trimJoinedTakes } from '../lib/audio/recut';
import { msToSamples } from '../lib/audio/units';
import { moveCut } from '../services/audio/takeEditing';
import type { Clip } from '../types/clip';

const PREVIEW_DELAY_MS = 200;
const PREVIEW_SAMPLES = msToSamples(1200);

/** The clip itself, or the cut before or after it. */
export type EditTarget = 'before' | 'trim' | 'after';
type Edge = 'start' | 'end';

export interface ClipEdit {
  readonly targets: readonly EditTarget[];
  readonly target: EditTarget;
  readonly selectTarget: (target: EditTarget) => Promise<void>;
  /** One clip for a trim, two for a cut. Sample positions count from the first one's master. */
  readonly clips: readonly Clip[];
  /** What the first clip keeps. For a cut, `end` is the cut. */
  readonly range: Record<Edge, number>;
  readonly maxSample: number;
  readonly isChanged: boolean;
  readonly isSaving: boolean;
  readonly moveEdge: (edge: Edge, sample: number) => void;
  readonly playRange: (startSample: number, endSample: number) => void;
  readonly saveEdit: () => Promise<void>;
  readonly closeEditor: () => Promise<void>;
}

export function useClipEdit(
  { project, transport, closeSheet }: RecordingController,
  phraseIndex: number,
): ClipEdit {
  const { t } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const [[previous, current, next]] = useState(() =>
    [-1, 0, 1].map((offset) => project.snapshot.getState().goodClips[phraseIndex + offset]),
  );
  const [target, setTarget] = useState<EditTarget>('trim');
  const [change, setChange] = useState<(Record<Edge, number> & { movedEdge: Edge }) | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const clips = useMemo(
    () =>
      ({ before: [previous, current], trim: [current], after: [current, next] })[target].filter(
        (clip) => clip !== undefined,
      ),
    [previous, current, next, target],
  );
  const [first, second] = clips;
  const range = change ?? {
    start: first.trimStartSample,
    end: second ? first.sampleCount : first.trimEndSample,
  };
  const targets: EditTarget[] = ['trim'];
  if (areContiguous(previous, current)) targets.unshift('before');
  if (areContiguous(current, next)) targets.push('after');

  const playRange = useStableCallback(
    (startSample: number, endSample: number) =>
      void runAction(() => transport.playAudio(trimJoinedTakes(clips, startSample, endSample), 1)),
  );

  // Plays the moved edge as soon as the slider rests.
  useEffect(() => {
    if (!change || isSaving) return;
    const { start, end, movedEdge } = change;
    const timer = setTimeout(() => {
      if (movedEdge === 'start') playRange(start, Math.min(end, start + PREVIEW_SAMPLES));
      else playRange(Math.max(start, end - PREVIEW_SAMPLES), end);
    }, PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [change, isSaving, playRange]);

  async function confirmDiscard(): Promise<boolean> {
    return (
      change === null ||
      confirmAction({
        title: t('waveform.discard_title'),
        message: t('waveform.discard_message'),
        confirmLabel: t('common.discard'),
      })
    );
  }

  function storeRange(): Promise<void> {
    if (second) return moveCut(device, project, first.phraseIndex, range.end);
    return project.updateClipAudio([
      { phraseIndex, audio: { ...first, trimStartSample: range.start, trimEndSample: range.end } },
    ]);
  }

  return {
    targets,
    target,
    selectTarget: async (nextTarget) => {
      if (!(await confirmDiscard())) return;
      setChange(null);
      setTarget(nextTarget);
    },
    clips,
    range,
    maxSample: first.sampleCount + (second?.trimEndSample ?? 0),
    isChanged: change !== null,
    isSaving,
    moveEdge: (edge, sample) => setChange({ ...range, [edge]: sample, movedEdge: edge }),
    playRange,
    saveEdit: async () => {
      transport.stopPlayback();
      setIsSaving(true);
      if (await runAction(storeRange)) closeSheet();
      else setIsSaving(false);
    },
    closeEditor: async () => {
      if (await confirmDiscard()) closeSheet();
    },
  };
}
