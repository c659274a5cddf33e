import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BookSummary } from './BookSummary';
import type { Palette } from '../../config/colors';
import { MIN_TARGET_SIZE, SPACE } from '../../config/spacing';
import { useStyles } from '../../context/AppearanceContext';
import type { Home } from '../../hooks/useHome';
import { useRowDrag } from '../../hooks/useRowDrag';
import { clamp } from '../../lib/math';
import { getPlainTitle } from '../../lib/text/parseBookText';
import type { ProjectSummary } from '../../types/project';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Card, Row } from '../Layout';

interface EditableBookCardProps {
  readonly home: Home;
  readonly project: ProjectSummary;
  readonly index: number;
  readonly onEdit: () => void;
}

export function EditableBookCard({
  home,
  project,
  index,
  onEdit,
}: EditableBookCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const title = getPlainTitle(project.title);
  // A position among search results says nothing about the position in the whole list.
  const canReorder = home.visibleProjects === home.projects;
  const lastIndex = home.projects.length - 1;
  const drag = useRowDrag(index, lastIndex, moveToIndex);
  const moveActions = [
    { name: 'moveUp', label: t('home.move_up', { title }) },
    { name: 'moveDown', label: t('home.move_down', { title }) },
  ];

  function moveToIndex(targetIndex: number): void {
    home.moveProject(project.id, clamp(targetIndex, 0, lastIndex));
  }

  return (
    <Animated.View
      onLayout={drag.onLayout}
      style={{ transform: [{ translateY: drag.translateY }] }}
    >
      <Card style={styles.card}>
        <Row style={styles.mainRow}>
          <IconButton
            icon="remove-circle"
            color="danger"
            label={t('home.delete_book', { title })}
            testID={`home-delete-${index}`}
            onPress={() => void home.deleteProject(project.id, title)}
          />
          <BookSummary
            project={project}
            index={index}
            isEditing
            onPress={onEdit}
            accessibilityActions={canReorder ? moveActions : []}
            onAccessibilityAction={({ nativeEvent }) =>
              moveToIndex(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
            }
          />
          {canReorder && (
            <GestureDetector gesture={drag.gesture}>
              <View
                aria-hidden
                collapsable={false}
                testID={`home-drag-${index}`}
                style={styles.handle}
              >
                <Icon name="reorder-three" color="textSecondary" size={28} />
              </View>
            </GestureDetector>
          )}
        </Row>
        <Row wraps style={styles.actions}>
          <Button
            variant="ghost"
            isCompact
            icon="copy-outline"
            label={t('home.duplicate')}
            spokenLabel={t('home.duplicate_book', { title })}
            testID={`home-duplicate-${index}`}
            isBusy={home.busyProjectId === project.id}
            onPress={() => void home.duplicateProject(project.id)}
          />
          {canReorder && (
            <Row>
              <IconButton
                icon="arrow-up"
                label={moveActions[0].label}
                testID={`home-move-up-${index}`}
                disabled={index === 0}
                onPress={() => moveToIndex(index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={moveActions[1].label}
                testID={`home-move-down-${index}`}
                disabled={index === lastIndex}
                onPress={() => moveToIndex(index + 1)}
              />
            </Row>
          )}
        </Row>
      </Card>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0 },
    mainRow: { gap: 0, paddingHorizontal: SPACE.xs },
    handle: {
      width: MIN_TARGET_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    actions: {
      justifyContent: 'space-between',
      padding: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });
