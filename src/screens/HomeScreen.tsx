import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../components/BottomBar';
import { Button, IconButton } from '../components/Button';
import { BookList } from '../components/home/BookList';
import { HomeNotices } from '../components/home/HomeNotices';
import { Fill } from '../components/Layout';
import { ScreenFrame, ScreenHeader } from '../components/ScreenFrame';
import { ScrollArea } from '../components/ScrollArea';
import { EmptyState, ErrorState, LoadingCards } from '../components/StateViews';
import { useServices } from '../context/ServicesContext';
import { useHome } from '../hooks/useHome';
import { CodedError } from '../lib/errors';
import type { RouteParams } from '../types/navigation';

export function HomeScreen({
  navigation,
}: NativeStackScreenProps<RouteParams, 'Home'>): ReactElement {
  const { t } = useTranslation();
  const { library, device } = useServices();
  const home = useHome();
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = home.projects.length === 0;
  if (isEditing && isEmpty) setIsEditing(false);

  function openEditor(projectId: string): void {
    navigation.navigate('Editor', { projectId });
  }

  function renderContent(): ReactElement {
    if (home.status === 'loading') return <LoadingCards />;
    if (home.status === 'failed') {
      return (
        <ErrorState
          error={new CodedError('library_unreadable')}
          testID="home-error"
          onRetry={() => void library.loadLibrary()}
        />
      );
    }
    if (!isEmpty) {
      return (
        <BookList
          home={home}
          isEditing={isEditing}
          onOpenEditor={openEditor}
          onOpenRecording={(projectId) => navigation.navigate('Recording', { projectId })}
        />
      );
    }
    return (
      <ScrollArea>
        <HomeNotices home={home} onOpenDraft={openEditor} />
        <EmptyState
          icon="book-outline"
          title={t('home.empty_title')}
          message={t('home.empty_message')}
          testID="home-empty"
          action={{
            label: t('home.how_it_works'),
            testID: 'home-help',
            onPress: () => navigation.navigate('Help'),
          }}
        />
      </ScrollArea>
    );
  }

  return (
    <ScreenFrame bottomColor="card">
      <ScreenHeader
        title={t('common.app_name')}
        leading={
          <Button
            variant="ghost"
            isCompact
            label={t(isEditing ? 'common.done' : 'common.edit')}
            testID="home-edit"
            disabled={isEmpty}
            onPress={() => setIsEditing(!isEditing)}
          />
        }
        trailing={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            testID="home-settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <Fill>{renderContent()}</Fill>
      <BottomBar>
        <Button
          icon="add"
          label={t('home.add')}
          testID="home-add"
          disabled={home.status !== 'ready'}
          onPress={() => openEditor(device.crypto.createUuid())}
        />
      </BottomBar>
    </ScreenFrame>
  );
}
