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
import { RecordingIntro } from '../components/recording/RecordingIntro';
import { RecordingSheets } from '../components/recording/RecordingSheets';
import { RecordingTools } from '../components/recording/RecordingTools';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { TaskProgress } from '../components/TaskProgress';
import { GUTTER, SHORT_WINDOW_HEIGHT, SPACE } from '../config/spacing';
import { useServices } from '../context/ServicesContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useBookOutput } from '../hooks/useBookOutput';
import { useControlsDirection } from '../hooks/useControlsDirection';
import { useReaderView } from '../hooks/useReaderView';
import { useRecordingController } from '../hooks/useRecordingController';
import { useRecordingInput } from '../hooks/useRecordingInput';
import { useStoreValue } from '../hooks/useStore';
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
  const { clock } = useServices().device;
  const getControlsDirection = useControlsDirection();
  const isShort = useWindowShape() === 'short';
  const { height, fontScale } = useWindowDimensions();
  const controller = useRecordingController(project);
  const reader = useReaderView(controller);
  const output = useBookOutput(controller);
  const recordHandlers = useRecordingInput(controller, reader);
  const { transport, isReading, openSheet } = controller;
  const status = useStoreValue(project.snapshot, (snapshot) => snapshot.project.status);
  const title = useStoreValue(project.snapshot, (snapshot) => snapshot.text.phrases[0].text);
  const isAuthoring = controller.mode === 'authoring' && !reader.phase;
  const isPageInteractive = isAuthoring && !isReading && isFocused;
  // Where the tools would leave no room for the page, they scroll inside the control panel.
  const areToolsInPanel = height / fontScale < SHORT_WINDOW_HEIGHT;

  function openEditor(): void {
    transport.selectPhrase(null);
    void controller.assessment
      .releaseResults()
      .then((isReleased) => isReleased && navigation.navigate('Editor', { projectId: project.id }));
  }

  function openHelp(): void {
    controller.closeSheet();
    navigation.navigate('Help');
  }

  const tools = (
    <RecordingTools
      controller={controller}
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
        {/* The controls come first in the tree, so that Tab reaches them ahead of the phrases. */}
        <Fill
          style={{ flexDirection: getControlsDirection(isShort ? 'row' : 'column') }}
          onMagicTap={() => recordHandlers.onPress(clock.getTimeMs())}
        >
          {reader.phase ? (
            <ReaderButton phase={reader.phase} handlers={recordHandlers} />
          ) : (
            <ControlPanel controller={controller} recordHandlers={recordHandlers}>
              {areToolsInPanel && tools}
              {areToolsInPanel && <RecordingIntro controller={controller} floats={false} />}
            </ControlPanel>
          )}
          <Fill>
            {reader.phase ? (
              <ReaderExit reader={reader} />
            ) : (
              <ScreenHeader title={title} backTestID="recording-back" trailing={outputButton} />
            )}
            <Fill style={[styles.pageArea, areToolsInPanel && styles.pageAreaWithoutTools]}>
              {!reader.phase && !areToolsInPanel && tools}
              <ReadingPage
                snapshot={project.snapshot}
                transport={transport}
                display={controller.display}
                showsMarkers={isAuthoring}
                isInteractive={isPageInteractive}
                onPressPhrase={(phraseIndex) => {
                  transport.selectPhrase(phraseIndex);
                  controller.narration.playPhrase(phraseIndex);
                }}
                onOpenPhraseMenu={(phraseIndex) =>
                  isPageInteractive && openSheet({ name: 'phrase', phraseIndex })
                }
              />
              {!reader.phase && !areToolsInPanel && (
                <RecordingIntro controller={controller} floats />
              )}
            </Fill>
          </Fill>
        </Fill>
      </ScreenFrame>
      <RecordingSheets controller={controller} output={output} onOpenHelp={openHelp} />
      {output.runningTask && <TaskProgress task={output.runningTask} />}
    </>
  );
}

const styles = StyleSheet.create({
  pageArea: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  pageAreaWithoutTools: { paddingTop: SPACE.sm },
});
