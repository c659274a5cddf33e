import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../config/colors';
import { RADIUS, SPACE } from '../../config/spacing';
import { useSettings } from '../../context/ServicesContext';
import { getSummaryStatus } from '../../lib/project/buildInputs';
import { getPlainTitle } from '../../lib/text/parseBookText';
import type { ProjectStatus, ProjectSummary } from '../../types/project';
import { Badge } from '../Badge';
import { Icon, IconTile, type IconName } from '../Icon';
import { Fill, Row } from '../Layout';
import { ProgressBar } from '../Progress';
import { joinLabel, Touchable, type TouchableProps } from '../Touchable';
import { UiText } from '../UiText';

const STATUS_STYLES: Record<ProjectStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'document-text-outline', tone: 'warning' },
  recorded: { icon: 'mic-outline', tone: 'info' },
  built: { icon: 'book-outline', tone: 'success' },
};

interface BookSummaryProps extends Pick<
  TouchableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  readonly project: ProjectSummary;
  readonly index: number;
  readonly isEditing?: boolean;
}

/** The tappable part of a book's card. */
export function BookSummary({
  project,
  index,
  isEditing,
  ...props
}: BookSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { author, recordedCount, phraseCount } = project;
  const status = getSummaryStatus(project, useSettings());
  const { icon, tone } = STATUS_STYLES[status];
  const title = getPlainTitle(project.title);
  const statusLabel = t(`book.status_${status}`);
  const directionLabel = t(`book.${project.direction}`);
  const label = isEditing
    ? t('home.edit_book', { title })
    : joinLabel(
        title,
        author,
        directionLabel,
        statusLabel,
        t('book.progress', { recordedCount, phraseCount }),
      );

  return (
    <Touchable
      {...props}
      label={label}
      testID={`home-row-${index}`}
      style={[styles.summary, isEditing && styles.editing]}
    >
      {!isEditing && <IconTile name={icon} tone={tone} size={56} />}
      <Fill style={styles.details}>
        <UiText variant="bodyBold" numberOfLines={3}>
          {title}
        </UiText>
        {author !== null && (
          <UiText variant="caption" color="textSecondary" numberOfLines={2}>
            {getPlainTitle(author)}
          </UiText>
        )}
        <Row wraps>
          <Badge label={statusLabel} tone={tone} />
          <Badge label={directionLabel} tone="neutral" />
        </Row>
        <Row>
          <Fill>
            <ProgressBar
              fraction={recordedCount / Math.max(1, phraseCount)}
              color={status === 'built' ? 'done' : 'primary'}
            />
          </Fill>
          <UiText
            variant="label"
            color="textTertiary"
          >{`${recordedCount} / ${phraseCount}`}</UiText>
        </Row>
      </Fill>
      <Icon name={isEditing ? 'pencil' : 'chevron-forward'} color="textTertiary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 90,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  editing: { flex: 1, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  details: { gap: SPACE.xs },
});
