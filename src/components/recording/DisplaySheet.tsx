import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControllerProps } from '../../hooks/useRecordingController';
import { readingComfortSchema, type ReadingComfort } from '../../types/project';
import { FontSizeSlider } from '../BookOptions';
import { RowGroup, ToggleRow } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';

const COMFORT_FIELDS = readingComfortSchema.shape;

export function DisplaySheet({
  controller: { display, updateDisplay, closeSheet },
}: ControllerProps): ReactElement {
  const { t } = useTranslation();
  const { comfort } = display;

  function updateComfort(changes: Partial<ReadingComfort>): void {
    updateDisplay({ ...display, comfort: { ...comfort, ...changes } });
  }

  return (
    <Sheet title={t('display.title')} testID="display" contentKind="live" onClose={closeSheet}>
      <FontSizeSlider
        testID="display-font-size"
        value={display.fontSize}
        onChange={(fontSize) => updateDisplay({ ...display, fontSize })}
      />
      <SegmentedControl
        label={t('display.line_spacing')}
        testID="display-line-spacing"
        options={COMFORT_FIELDS.lineSpacing.options}
        getOptionLabel={(option) => t(`display.spacing_${option}`)}
        value={comfort.lineSpacing}
        onChange={(lineSpacing) => updateComfort({ lineSpacing })}
      />
      <SegmentedControl
        label={t('display.letter_spacing')}
        testID="display-letter-spacing"
        options={COMFORT_FIELDS.letterSpacing.options}
        getOptionLabel={(option) => t(`display.spacing_${option}`)}
        value={comfort.letterSpacing}
        onChange={(letterSpacing) => updateComfort({ letterSpacing })}
      />
      <SegmentedControl
        label={t('ruby.title')}
        testID="display-ruby"
        options={COMFORT_FIELDS.rubyDisplay.options}
        getOptionLabel={(option) => t(`display.ruby_${option}`)}
        value={comfort.rubyDisplay}
        onChange={(rubyDisplay) => updateComfort({ rubyDisplay })}
      />
      <SegmentedControl
        label={t('display.paper')}
        testID="display-paper"
        options={COMFORT_FIELDS.paperColor.options}
        getOptionLabel={(option) => t(`display.paper_${option}`)}
        value={comfort.paperColor}
        onChange={(paperColor) => updateComfort({ paperColor })}
      />
      <RowGroup>
        <ToggleRow
          icon="eye-outline"
          label={t('display.focus_view')}
          description={t('display.focus_view_help')}
          testID="display-focus"
          value={comfort.focusView}
          onChange={(focusView) => updateComfort({ focusView })}
        />
      </RowGroup>
    </Sheet>
  );
}
