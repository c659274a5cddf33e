import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, ProjectContent } from '../../types/project';
import type { SplitOptions } from '../../types/text';
import { DirectionControl, PeriodSplitToggle, SpaceSplitToggle } from '../BookOptions';
import { Card, Section } from '../Layout';
import { ContentRow, RowGroup } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { HelpText } from '../UiText';

const LANGUAGE_OPTIONS = ['auto', 'ja', 'en'] as const;

interface EditorOptionsProps extends SplitOptions, Pick<ProjectContent, 'direction' | 'language'> {
  readonly detectedLanguage: Language;
  readonly onChange: (changes: Partial<ProjectContent>) => void;
  readonly onChangeSplit: (changes: Partial<SplitOptions>) => void;
}

export const EditorOptions = memo(function EditorOptions(props: EditorOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { onChange, onChangeSplit } = props;
  return (
    <>
      <Card>
        <DirectionControl
          testID="editor-direction"
          value={props.direction}
          onChange={(direction) => onChange({ direction })}
        />
        <SegmentedControl
          label={t('editor.language')}
          testID="editor-language"
          options={LANGUAGE_OPTIONS}
          getOptionLabel={(option) =>
            option === 'auto'
              ? t('editor.language_auto', { language: t(`languages.${props.detectedLanguage}`) })
              : t(`languages.${option}`)
          }
          value={props.language ?? 'auto'}
          onChange={(option) => onChange({ language: option === 'auto' ? null : option })}
        />
      </Card>
      <Section title={t('editor.split_section')}>
        <RowGroup>
          <ContentRow>
            <HelpText>{t('editor.split_always')}</HelpText>
          </ContentRow>
          <SpaceSplitToggle
            testID="editor-split-space"
            value={props.splitOnSpace}
            onChange={(splitOnSpace) => onChangeSplit({ splitOnSpace })}
          />
          <PeriodSplitToggle
            testID="editor-split-period"
            value={props.splitOnPeriod}
            onChange={(splitOnPeriod) => onChangeSplit({ splitOnPeriod })}
          />
        </RowGroup>
      </Section>
    </>
  );
});
