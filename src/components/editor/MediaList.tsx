import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_MEDIA_COUNT, MAX_MEDIA_PARAGRAPH_INDEX } from '../../config/limits';
import { RADIUS } from '../../config/spacing';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useMediaUris } from '../../hooks/useMediaUris';
import { arrangeMedia, getLastMediaParagraph, swapMedia } from '../../lib/project/media';
import { truncateText } from '../../lib/text/truncateText';
import type { Draft, MediaItem } from '../../types/project';
import { Banner } from '../Banner';
import { IconButton } from '../Button';
import { IconTile } from '../Icon';
import { Card, Row, Section } from '../Layout';
import { Stepper } from '../Stepper';
import { TextField } from '../TextField';
import { HelpText, UiText } from '../UiText';

const THUMBNAIL_SIZE = 56;

interface MediaListProps {
  readonly media: readonly MediaItem[];
  readonly paragraphs: readonly string[];
  readonly onChange: (changes: Pick<Draft, 'media'>) => void;
}

export const MediaList = memo(function MediaList({
  media,
  paragraphs,
  onChange,
}: MediaListProps): ReactElement {
  const { t } = useTranslation();
  // Positions past the end of the text are kept until Back, since the text may grow again.
  const items = arrangeMedia(media, MAX_MEDIA_PARAGRAPH_INDEX);
  return (
    <Section title={t('media.section', { usage: `${media.length}/${MAX_MEDIA_COUNT}` })}>
      {items.map((item, index) => (
        <MediaCard
          key={item.id}
          item={item}
          isLast={index === items.length - 1}
          paragraphs={paragraphs}
          onUpdate={(changes) =>
            onChange({
              media: items.map((other) => (other === item ? { ...item, ...changes } : other)),
            })
          }
          onMove={(offset) => onChange({ media: swapMedia(items, index, index + offset) })}
          onRemove={() => onChange({ media: items.filter((other) => other !== item) })}
        />
      ))}
    </Section>
  );
});

interface MediaCardProps {
  readonly item: MediaItem;
  readonly isLast: boolean;
  readonly paragraphs: readonly string[];
  readonly onUpdate: (changes: Partial<MediaItem>) => void;
  readonly onMove: (offset: number) => void;
  readonly onRemove: () => void;
}

function MediaCard({
  item,
  isLast,
  paragraphs,
  onUpdate,
  onMove,
  onRemove,
}: MediaCardProps): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const uris = useMediaUris(item);
  const name = t(`media.${item.kind}_name`, { number: item.order + 1 });
  const testID = `editor-media-${item.order}`;
  const lastParagraph = getLastMediaParagraph(paragraphs.length);
  const paragraphIndex = Math.min(item.paragraphIndex, lastParagraph);

  async function removeIfConfirmed(): Promise<void> {
    if (
      await confirmAction({
        title: t('media.remove_title', { name }),
        message: t('media.remove_message'),
        confirmLabel: t('media.remove', { name }),
      })
    )
      onRemove();
  }

  return (
    <Card testID={testID}>
      <Row wraps style={styles.heading}>
        <Row>
          {uris ? (
            <Image
              source={{ uri: uris.stillUri }}
              accessibilityLabel={t('media.thumbnail')}
              style={styles.thumbnail}
            />
          ) : (
            <IconTile name="image-outline" tone="neutral" size={THUMBNAIL_SIZE} />
          )}
          <UiText variant="smallBold">{name}</UiText>
        </Row>
        <Row style={styles.actions}>
          <IconButton
            icon="arrow-up"
            label={t('media.move_earlier', { name })}
            testID={`${testID}-up`}
            disabled={item.order === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('media.move_later', { name })}
            testID={`${testID}-down`}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('media.remove', { name })}
            testID={`${testID}-remove`}
            onPress={() => void removeIfConfirmed()}
          />
        </Row>
      </Row>
      {uris === null && (
        <Banner tone="error" testID={`${testID}-missing`} message={t('media.missing')} />
      )}
      <Stepper
        label={t('media.paragraph')}
        testID={`${testID}-paragraph`}
        value={paragraphIndex}
        valueText={String(paragraphIndex)}
        min={1}
        max={lastParagraph}
        step={1}
        onChange={(index) => onUpdate({ paragraphIndex: index })}
      />
      {paragraphs.length > 0 && (
        <HelpText>
          {t('media.position', { text: truncateText(paragraphs[paragraphIndex - 1]) })}
        </HelpText>
      )}
      <TextField
        label={t('media.description')}
        placeholder={t('media.description_placeholder')}
        testID={`${testID}-description`}
        value={item.description}
        onChangeText={(description) => onUpdate({ description })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  actions: { gap: 0 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.md },
});
