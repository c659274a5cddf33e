import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { isValidReading, type RubyTarget } from '../../lib/editing/rubyEditing';
import { truncateText } from '../../lib/text/truncateText';
import { Button } from '../Button';
import { RowGroup, ToggleRow } from '../Rows';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface RubySheetProps {
  readonly target: RubyTarget;
  /** A null reading removes the ruby. */
  readonly onSave: (reading: string | null, appliesToAll: boolean) => void;
  readonly onClose: () => void;
}

export function RubySheet({ target, onSave, onClose }: RubySheetProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [reading, setReading] = useState(target.reading);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const base = truncateText(target.base);

  // Not `autoFocus`, which would run before the sheet dismisses the body's keyboard.
  useEffect(() => inputRef.current?.focus(), []);

  function submitReading(): void {
    setHasSubmitted(true);
    if (isValidReading(reading)) onSave(reading, appliesToAll);
  }

  return (
    <Sheet
      title={t('ruby.title')}
      testID="ruby"
      contentKind="form"
      onClose={onClose}
      footer={
        <>
          {target.reading !== '' && (
            <Button
              grows
              variant="outline"
              label={t('ruby.remove')}
              testID="ruby-remove"
              onPress={() => onSave(null, appliesToAll)}
            />
          )}
          <Button grows label={t('ruby.apply')} testID="ruby-apply" onPress={submitReading} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={t('ruby.reading', { base })}
        testID="ruby-reading"
        autoCapitalize="none"
        returnKeyType="done"
        value={reading}
        error={hasSubmitted && !isValidReading(reading) ? t('ruby.invalid_reading') : undefined}
        onChangeText={setReading}
        onSubmitEditing={submitReading}
      />
      <RowGroup>
        <ToggleRow
          icon="copy-outline"
          label={t('ruby.apply_to_all', { base })}
          testID="ruby-all"
          value={appliesToAll}
          onChange={setAppliesToAll}
        />
      </RowGroup>
    </Sheet>
  );
}
