import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from './Rows';
import { SegmentedControl } from './SegmentedControl';
import { SliderStepper } from './Stepper';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../config/limits';
import { directionSchema, type Direction } from '../types/project';

// The options that are set per book and, in Settings, as defaults for new books.

interface OptionProps<Value> {
  readonly testID: string;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function DirectionControl(props: OptionProps<Direction>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('book.direction')}
      options={directionSchema.options}
      getOptionLabel={(direction) => t(`book.${direction}`)}
    />
  );
}

export function SpaceSplitToggle(props: OptionProps<boolean>): ReactElement {
  const { t } = useTranslation();
  return (
    <ToggleRow
      {...props}
      icon="code-outline"
      label={t('book.split_space')}
      description={t('book.split_space_help')}
    />
  );
}

export function PeriodSplitToggle(props: OptionProps<boolean>): ReactElement {
  const { t } = useTranslation();
  return (
    <ToggleRow
      {...props}
      icon="ellipsis-horizontal"
      label={t('book.split_period')}
      description={t('book.split_period_help')}
    />
  );
}

export function FontSizeSlider(props: OptionProps<number>): ReactElement {
  const { t } = useTranslation();
  return (
    <SliderStepper
      {...props}
      label={t('display.text_size')}
      valueText={t('units.points', { value: props.value })}
      buttonPrefix="A"
      min={MIN_FONT_SIZE}
      max={MAX_FONT_SIZE}
      step={2}
    />
  );
}
