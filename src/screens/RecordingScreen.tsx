import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../components/Button';
import { Fill } from '../components/Layout';
import { LoadingScreen } from '../components/LoadingScreen';
import { ReadingPage } from '../components/page/ReadingPage';
import { ControlPanel } from '../components/recording/ControlPanel';
import { ReaderButton, ReaderExit } from '../components/recording/ReaderControls';
import { StudioSheets } from '../components/recording/StudioSheets';
import { StudioTools } from '../components/recording/StudioTools';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { TaskProgress } from '../components/TaskProgress';
import { GUTTER, SHORT_WINDOW_HEIGHT, SPACE } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useBookOutput } from '../hooks/useBookOutput';
import { useReaderView } from '../hooks/useReaderView';
import { useStudio } from '../hooks/useStudio';
import { useStudioInput } from '../hooks/useStudioInput';
import { useWindowShape } from '../hooks/useWindowShape';
import type { OpenProject } from '../services/projects/openProject';
import type { RouteParams } from '../types/navigation';

type RecordingScreenProps = NativeStackScreenProps<RouteParams, 'Recording'>;

export function RecordingScreen({ route, navigation }: RecordingScreenProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices();
  const { projectId } = route.params;
  const project = useAsyncValue(
    useCallback(() => library.openProject(projectId), [library, projectId]),
  );
  if (!project.value)
    return <LoadingScreen title={t('recording.title')} testID="recording" state={project} />;
  return <LoadedRecording project={project.value} navigation={navigation} />;
}

function LoadedRecording({
  project,
  navigation,
}: Pick<RecordingScreenProps, 'navigation'> & { readonly project: OpenProject }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isShort = useWindowShape() === 'short';
  const { height, fontScale } = useWindowDimensions();
  const studio = useStudio(project);
  const reader = useReaderView(studio);
  const output = useBookOutput(studio);
  const recordHandlers = useStudioInput(studio, reader);
  const { snapshot, transport, isReading, openSheet } = studio;
  const { status } = snapshot.project;
  const isAuthoring = studio.mode === 'authoring' && !reader.phase;
  // Where the tools would leave no room for the page, they scroll inside the control panel.
  const areToolsInPanel = height / fontScale < SHORT_WINDOW_HEIGHT;

  function openEditor(): void {
    transport.selectPhrase(null);
    void studio.assessment
      .releaseResults()
      .then((isReleased) => isReleased && navigation.navigate('Editor', { projectId: project.id }));
  }

  function openHelp(): void {
    studio.closeSheet();
    navigation.navigate('Help');
  }

  const tools = (
    <StudioTools
      studio={studio}
      onEditText={openEditor}
      onEnterReaderView={() => void reader.enterView()}
    />
  );
  const outputButton =
    status === 'built' ? (
      <Button
        isCompact
        icon="share-outline"
        label={t('share.title')}
        testID="recording-share"
        disabled={isReading}
        onPress={() => openSheet({ name: 'share' })}
      />
    ) : (
      <Button
        isCompact
        label={t('build.create')}
        testID="recording-create"
        disabled={isReading || status === 'draft'}
        onPress={output.createBook}
      />
    );

  return (
    <>
      <ScreenFrame bottomColor={reader.phase || isShort ? 'page' : 'card'}>
        {/* The controls come first in the focus order, ahead of hundreds of phrases. */}
        <Fill style={isShort ? styles.controlsBeside : styles.controlsBelow}>
          {reader.phase ? (
            <ReaderButton phase={reader.phase} handlers={recordHandlers} />
          ) : (
            <ControlPanel studio={studio} recordHandlers={recordHandlers}>
              {areToolsInPanel && tools}
            </ControlPanel>
          )}
          <Fill>
            {reader.phase ? (
              <ReaderExit onPress={() => void reader.exitView()} />
            ) : (
              <ScreenHeader
                title={snapshot.text.phrases[0].text}
                backTestID="recording-back"
                trailing={outputButton}
              />
            )}
            <Fill style={[styles.pageArea, areToolsInPanel && styles.pageAreaWithoutTools]}>
              {!reader.phase && !areToolsInPanel && tools}
              <ReadingPage
                snapshot={project.snapshot}
                transport={transport}
                display={studio.display}
                showsMarkers={isAuthoring}
                isInteractive={isAuthoring && !isReading && isFocused}
                onPressPhrase={(phraseIndex) => {
                  transport.selectPhrase(phraseIndex);
                  studio.narration.playPhrase(phraseIndex);
                }}
                onOpenPhraseMenu={(phraseIndex) => openSheet({ name: 'phrase', phraseIndex })}
              />
            </Fill>
          </Fill>
        </Fill>
      </ScreenFrame>
      <StudioSheets studio={studio} output={output} onOpenHelp={openHelp} />
      {output.runningTask && <TaskProgress task={output.runningTask} />}
    </>
  );
}

const styles = StyleSheet.create({
  controlsBelow: { flexDirection: 'column-reverse' },
  controlsBeside: { flexDirection: 'row-reverse' },
  pageArea: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  pageAreaWithoutTools: { paddingTop: SPACE.sm },
});
