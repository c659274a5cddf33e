import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PAGE_AXES } from './pageAxes';
import { PAGE_MARGIN, PageContext, type Page } from './PageContext';
import { PageScroller } from './PageScroller';
import { PAPERS } from '../../config/colors';
import { SPACE } from '../../config/spacing';
import { usePalette } from '../../context/AppearanceContext';
import { usePhrasePress, type PhraseHandlers } from '../../hooks/usePhrasePress';
import { useStoreValue } from '../../hooks/useStore';
import { getBookLanguage } from '../../lib/text/language';
import { ReadingPosition } from '../../lib/typeset/autoScroll';
import { getLineMetrics } from '../../lib/typeset/lineMetrics';
import { layOutPage } from '../../lib/typeset/pageLayout';
import { shapeText } from '../../lib/typeset/shapeText';
import type { ProjectDisplay } from '../../services/projects/openProject';
import { Card } from '../Layout';

interface ReadingPageProps
  extends PhraseHandlers, Pick<Page, 'snapshot' | 'transport' | 'showsMarkers' | 'isInteractive'> {
  readonly display: ProjectDisplay;
}

/** The book's text, typeset to the space that this view is given. */
export function ReadingPage({
  snapshot,
  transport,
  showsMarkers,
  isInteractive,
  display,
  ...handlers
}: ReadingPageProps): ReactElement {
  const { t } = useTranslation();
  const labels = useMemo(() => t('phrase', { returnObjects: true }), [t]);
  const palette = usePalette();
  const phrasePress = usePhrasePress(handlers);
  const text = useStoreValue(snapshot, (state) => state.text);
  const media = useStoreValue(snapshot, (state) => state.media);
  const direction = useStoreValue(snapshot, ({ project }) => project.direction);
  const title = useStoreValue(snapshot, ({ project }) => project.title);
  const body = useStoreValue(snapshot, ({ project }) => project.body);
  const language = useStoreValue(snapshot, ({ project }) => project.language);
  const revision = useStoreValue(
    snapshot,
    ({ project }) => `${project.updatedAt},${project.textRevision}`,
  );
  const { lineSpacing, letterSpacing, rubyDisplay, paperColor, focusView } = display.comfort;
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [position] = useState(() => new ReadingPosition());
  const axes = PAGE_AXES[direction];
  const em = PixelRatio.roundToNearestPixel(display.fontSize);
  const paper = paperColor === 'default' ? null : PAPERS[paperColor];
  const foregroundPalette = paper?.palette ?? palette;
  const lineLength = frame && Math.max(1, (frame[axes.inlineSize] - 2 * PAGE_MARGIN) / em);
  const viewportBlockSize = (frame?.[axes.blockSize] ?? 0) / em;

  const shapedText = useMemo(
    () => shapeText(text, getBookLanguage({ title, body, language })),
    [text, title, body, language],
  );
  const layout = useMemo(() => {
    const metrics = getLineMetrics({ lineSpacing, letterSpacing, rubyDisplay });
    return lineLength === null
      ? null
      : layOutPage(shapedText, media, { direction, metrics, lineLength, viewportBlockSize });
  }, [
    shapedText,
    media,
    direction,
    lineSpacing,
    letterSpacing,
    rubyDisplay,
    lineLength,
    viewportBlockSize,
  ]);
  const layoutKey = [
    revision,
    lineSpacing,
    letterSpacing,
    rubyDisplay,
    lineLength,
    viewportBlockSize,
  ].join();
  const page = useMemo<Page | null>(
    () =>
      layout && {
        ...phrasePress,
        layout,
        phrases: text.phrases,
        labels,
        axes,
        em,
        foregroundPalette,
        focusView,
        showsMarkers,
        isInteractive,
        snapshot,
        transport,
      },
    [
      phrasePress,
      layout,
      text,
      labels,
      axes,
      em,
      foregroundPalette,
      focusView,
      showsMarkers,
      isInteractive,
      snapshot,
      transport,
    ],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen under another one can report no size; keeping the old one keeps the position.
    if (nativeEvent.layout.width > 0 && nativeEvent.layout.height > 0) setFrame(nativeEvent.layout);
  }

  return (
    <Card
      style={[
        styles.paper,
        styles[direction],
        { backgroundColor: paper?.background ?? palette.card },
      ]}
    >
      <GestureDetector gesture={phrasePress.longPress} touchAction="manipulation">
        <View
          testID="recording-viewport"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.viewport}
        >
          {page && (
            <PageContext value={page}>
              <PageScroller
                key={layoutKey}
                layout={page.layout}
                em={em}
                cursor={transport.cursor}
                position={position}
                isFocusable={!isInteractive}
              />
            </PageContext>
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, padding: SPACE.xs, overflow: 'hidden' },
  horizontal: { paddingTop: SPACE.md },
  vertical: { paddingRight: SPACE.md },
  viewport: { flex: 1 },
});
