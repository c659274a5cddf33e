import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookSummary } from './BookSummary';
import { EditableBookCard } from './EditableBookCard';
import { HomeNotices } from './HomeNotices';
import { GUTTER, MAX_FORM_WIDTH } from '../../config/spacing';
import type { Home } from '../../hooks/useHome';
import { ROW_GAP } from '../../hooks/useRowDrag';
import { Card } from '../Layout';
import { EmptyState } from '../StateViews';
import { TextField } from '../TextField';

interface BookListProps {
  readonly home: Home;
  readonly isEditing: boolean;
  readonly onOpenEditor: (projectId: string) => void;
  readonly onOpenRecording: (projectId: string) => void;
}

export function BookList({
  home,
  isEditing,
  onOpenEditor,
  onOpenRecording,
}: BookListProps): ReactElement {
  const { t } = useTranslation();
  const hasHeader = home.query !== null || home.drafts.length + home.unreadableProjects.length > 0;
  return (
    <FlashList
      data={home.visibleProjects}
      keyExtractor={(project) => project.id}
      tabIndex={-1}
      keyboardShouldPersistTaps="handled"
      // Otherwise a book added at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={hasHeader && styles.item}>
          <HomeNotices home={home} onOpenDraft={onOpenEditor} />
          {home.query !== null && (
            <TextField
              label={t('home.search')}
              placeholder={t('home.search_placeholder')}
              testID="home-search"
              returnKeyType="search"
              autoCorrect={false}
              value={home.query}
              onChangeText={home.setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('home.no_match_title')}
          message={t('home.no_match_message')}
          testID="home-no-match"
          action={{
            label: t('home.clear_search'),
            testID: 'home-clear-search',
            onPress: () => home.setQuery(''),
          }}
        />
      }
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {isEditing ? (
            <EditableBookCard
              home={home}
              project={item}
              index={index}
              onEdit={() => onOpenEditor(item.id)}
            />
          ) : (
            <Card style={styles.card}>
              <BookSummary project={item} index={index} onPress={() => onOpenRecording(item.id)} />
            </Card>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: GUTTER },
  item: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: ROW_GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: ROW_GAP,
  },
  card: { padding: 0 },
});
