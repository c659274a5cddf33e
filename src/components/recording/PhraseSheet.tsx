import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhraseStatusBadge } from './PhraseStatusBadge';
import { MAX_LISTED_PHRASE_LENGTH } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { useStore } from '../../hooks/useStore';
import { getUndoTake } from '../../lib/clips/clipChanges';
import { findClipToReview } from '../../lib/clips/clipIndex';
import { createRange } from '../../lib/math';
import { truncateText } from '../../lib/text/truncateText';
import { saveNoReading } from '../../services/audio/takeEditing';
import type { Clip } from '../../types/clip';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ActionRow, RowGroup } from '../Rows';
import { Sheet } from '../Sheet';
import { UiText } from '../UiText';

export interface PhraseSheetProps extends ControllerProps {
  readonly phraseIndex: number;
}

/** Everything that can be done to one phrase's recording. */
export function PhraseSheet({ controller, phraseIndex }: PhraseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const { project, transport, narration, openSheet, closeSheet } = controller;
  const snapshot = useStore(project.snapshot);
  const phrase = snapshot.text.phrases[phraseIndex];
  const goodClip = snapshot.goodClips[phraseIndex];
  const clipToReview = findClipToReview(snapshot.clips, phraseIndex);
  const shownClip = clipToReview ?? goodClip;
  const otherFlaggedIndices = snapshot.flaggedIndices.filter((index) => index !== phraseIndex);
  const nextFlaggedIndex =
    otherFlaggedIndices.find((index) => index > phraseIndex) ?? otherFlaggedIndices.at(0);

  function closeAndRun(action: () => Promise<void>): void {
    closeSheet();
    void runAction(action);
  }

  function showNextFlagged(): void {
    if (nextFlaggedIndex === undefined) closeSheet();
    else openSheet({ name: 'phrase', phraseIndex: nextFlaggedIndex });
  }

  async function acceptClip(clip: Clip): Promise<void> {
    if (await runAction(() => project.acceptClip(clip.takeId))) showNextFlagged();
  }

  async function deleteClip(clip: Clip): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('phrase.delete_title'),
      message: t('phrase.delete_message', { text: truncateText(clip.phraseExcerpt) }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) closeAndRun(() => project.deleteClip(clip.takeId));
  }

  return (
    <Sheet
      title={phraseIndex === 0 ? t('editor.title') : t('phrase.title', { number: phraseIndex })}
      testID="phrase"
      onClose={closeSheet}
      footer={
        nextFlaggedIndex === undefined ? undefined : (
          <Button
            grows
            variant="secondary"
            label={t('phrase.next_flagged')}
            testID="phrase-next-flagged"
            onPress={showNextFlagged}
          />
        )
      }
    >
      <UiText variant="body">{truncateText(phrase.text, MAX_LISTED_PHRASE_LENGTH)}</UiText>
      <Row wraps>
        {shownClip && !shownClip.isNoReading && (
          <Button
            isCompact
            variant="secondary"
            icon="play"
            label={t('phrase.listen')}
            testID="phrase-listen"
            onPress={() => void runAction(() => transport.playAudio([shownClip], 1))}
          />
        )}
        {shownClip?.isNoReading ? (
          <Badge tone="success" label={t('phrase.no_reading')} />
        ) : (
          <PhraseStatusBadge status={snapshot.phraseStatuses[phraseIndex]} />
        )}
      </Row>
      {clipToReview && (
        <Banner
          tone="warning"
          testID="phrase-warning"
          message={
            clipToReview.stale || !clipToReview.warning
              ? t('phrase.warning_stale', { text: truncateText(clipToReview.phraseExcerpt) })
              : t(`phrase.warning_${clipToReview.warning}`)
          }
          action={{
            label: t(clipToReview.stale ? 'phrase.keep_stale' : 'phrase.use_anyway'),
            testID: 'phrase-accept',
            onPress: () => void acceptClip(clipToReview),
          }}
        />
      )}
      <RowGroup>
        <ActionRow
          icon="mic-outline"
          label={t('phrase.rerecord')}
          testID="phrase-rerecord"
          disabled={narration.isMicrophoneDenied}
          onPress={() => closeAndRun(() => narration.recordPhrases([phraseIndex]))}
        />
        <ActionRow
          icon="play-forward-outline"
          label={t('phrase.record_from_here')}
          description={t('phrase.record_from_here_help')}
          testID="phrase-record-from-here"
          disabled={narration.isMicrophoneDenied}
          onPress={() =>
            closeAndRun(() =>
              narration.recordPhrases(createRange(phraseIndex, snapshot.text.phrases.length)),
            )
          }
        />
        {goodClip && !goodClip.isNoReading && (
          <ActionRow
            icon="pulse-outline"
            label={t('waveform.title')}
            testID="phrase-waveform"
            onPress={() => openSheet({ name: 'waveform', phraseIndex })}
          />
        )}
        {getUndoTake(goodClip, phrase) && (
          <ActionRow
            icon="arrow-undo-outline"
            label={t('phrase.undo')}
            testID="phrase-undo"
            onPress={() => closeAndRun(() => project.undoRetake(phraseIndex))}
          />
        )}
        {!goodClip?.isNoReading && (
          <ActionRow
            icon="volume-mute-outline"
            label={t('phrase.no_reading')}
            description={t('phrase.no_reading_help')}
            testID="phrase-no-reading"
            onPress={() => closeAndRun(() => saveNoReading(device, project, phraseIndex))}
          />
        )}
        {shownClip && (
          <ActionRow
            icon="trash-outline"
            tone="error"
            label={t('phrase.delete')}
            testID="phrase-delete"
            onPress={() => void deleteClip(shownClip)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
