import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhraseSheetProps } from './PhraseSheet';
import { Waveform } from './Waveform';
import { useClipEdit } from '../../hooks/useClipEdit';
import { msToSamples, samplesToMs } from '../../lib/audio/units';
import { truncateText } from '../../lib/text/truncateText';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { SliderStepper } from '../Stepper';
import { HelpText } from '../UiText';

const STEP_SAMPLES = msToSamples(40);
const MIN_CLIP_SAMPLES = msToSamples(40);

/** Trims a clip, or moves the cut that it shares with a neighbour from the same reading. */
export function WaveformSheet({ controller, phraseIndex }: PhraseSheetProps): ReactElement {
  const { t } = useTranslation();
  const edit = useClipEdit(controller, phraseIndex);
  const { clips, range, maxSample } = edit;
  const isTrim = edit.target === 'trim';

  function renderSlider(
    edge: 'start' | 'end',
    name: 'start' | 'end' | 'cut',
    min: number,
    max: number,
  ): ReactElement {
    const valueText = t('units.seconds', { value: (samplesToMs(range[edge]) / 1000).toFixed(2) });
    return (
      <SliderStepper
        label={t(`waveform.${name}`)}
        testID={`waveform-${name}`}
        value={range[edge]}
        valueText={valueText}
        min={min}
        max={max}
        step={STEP_SAMPLES}
        onChange={(sample) => edit.moveEdge(edge, sample)}
      />
    );
  }

  return (
    <Sheet
      title={t('waveform.title')}
      testID="waveform"
      onClose={() => void edit.closeEditor()}
      footer={
        <Button
          grows
          label={t('common.save')}
          testID="waveform-save"
          disabled={!edit.isChanged}
          isBusy={edit.isSaving}
          onPress={() => void edit.saveEdit()}
        />
      }
    >
      {edit.targets.length > 1 && (
        <SegmentedControl
          label={t('waveform.target')}
          isLabelHidden
          testID="waveform-target"
          options={edit.targets}
          getOptionLabel={(target) => t(`waveform.target_${target}`)}
          value={edit.target}
          onChange={(target) => void edit.selectTarget(target)}
        />
      )}
      <HelpText>{t(isTrim ? 'waveform.trim_help' : 'waveform.cut_help')}</HelpText>
      <Waveform clips={clips} startSample={range.start} endSample={range.end} />
      {isTrim && renderSlider('start', 'start', 0, range.end - MIN_CLIP_SAMPLES)}
      {renderSlider(
        'end',
        isTrim ? 'end' : 'cut',
        range.start + MIN_CLIP_SAMPLES,
        isTrim ? maxSample : maxSample - MIN_CLIP_SAMPLES,
      )}
      {clips.map((clip, index) => (
        <Button
          key={clip.takeId}
          variant="secondary"
          icon="play"
          label={truncateText(clip.phraseExcerpt)}
          spokenLabel={t('waveform.listen', { text: truncateText(clip.phraseExcerpt) })}
          testID={`waveform-listen-${index}`}
          onPress={() =>
            index === 0
              ? edit.playRange(range.start, range.end)
              : edit.playRange(range.end, maxSample)
          }
        />
      ))}
    </Sheet>
  );
}
