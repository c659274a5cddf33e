import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Fill, Row } from './Layout';
import { UiText } from './UiText';
import { MIN_TARGET_SIZE, SPACE } from '../config/spacing';
import { usePalette } from '../context/AppearanceContext';
import { clamp } from '../lib/math';

interface StepperProps {
  readonly label: string;
  readonly testID: string;
  readonly value: number;
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly onChange: (value: number) => void;
  /** Shown before the − and + signs. */
  readonly buttonPrefix?: string;
}

export function Stepper(props: StepperProps): ReactElement {
  return (
    <Row wraps style={styles.heading}>
      <UiText variant="captionBold">{props.label}</UiText>
      <Row>
        <StepButton {...props} direction="decrease" />
        <UiText
          testID={`${props.testID}-value`}
          variant="smallBold"
          isCentered
          style={styles.value}
        >
          {props.valueText}
        </UiText>
        <StepButton {...props} direction="increase" />
      </Row>
    </Row>
  );
}

/** A slider between two buttons, which do the same for a switch or a keyboard. */
export function SliderStepper(props: StepperProps): ReactElement {
  const { label, testID, value, valueText, min, max, step, onChange } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Row wraps style={styles.heading}>
        <UiText variant="captionBold">{label}</UiText>
        <UiText testID={`${testID}-value`} variant="caption" color="textSecondary">
          {valueText}
        </UiText>
      </Row>
      <Row>
        <StepButton {...props} direction="decrease" />
        <Fill
          accessible
          // iOS maps only this name, not role="slider", to its adjustable trait.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          testID={`${testID}-slider`}
          accessibilityActions={[
            { name: 'increment', label: t('common.increase', { label, value: valueText }) },
            { name: 'decrement', label: t('common.decrease', { label, value: valueText }) },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(
              clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), min, max),
            )
          }
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              onValueChange={(sliderValue) => onChange(clamp(Math.round(sliderValue), min, max))}
              minimumTrackTintColor={palette.primary}
              maximumTrackTintColor={palette.inputEdge}
              thumbTintColor={palette.primary}
              style={styles.slider}
            />
          </View>
        </Fill>
        <StepButton {...props} direction="increase" />
      </Row>
    </View>
  );
}

function StepButton({
  direction,
  label,
  testID,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  buttonPrefix = '',
}: StepperProps & { readonly direction: 'decrease' | 'increase' }): ReactElement {
  const { t } = useTranslation();
  const isIncrease = direction === 'increase';
  const nextValue = clamp(value + (isIncrease ? step : -step), min, max);
  return (
    <Button
      variant="secondary"
      label={buttonPrefix + (isIncrease ? '+' : '−')}
      spokenLabel={t(`common.${direction}`, { label, value: valueText })}
      testID={`${testID}-${direction}`}
      disabled={nextValue === value}
      onPress={() => onChange(nextValue)}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  heading: { justifyContent: 'space-between' },
  value: { minWidth: MIN_TARGET_SIZE },
  slider: { height: MIN_TARGET_SIZE },
});
