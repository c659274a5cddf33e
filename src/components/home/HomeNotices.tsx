import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '../../hooks/useHome';
import { getPlainTitle } from '../../lib/text/parseBookText';
import { truncateText } from '../../lib/text/truncateText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../Icon';
import { Card, Row } from '../Layout';
import { UiText } from '../UiText';

interface HomeNoticesProps {
  readonly home: Home;
  readonly onOpenDraft: (projectId: string) => void;
}

/** Uncommitted drafts, and books that cannot be opened. */
export function HomeNotices({ home, onOpenDraft }: HomeNoticesProps): ReactElement {
  const { t } = useTranslation();
  const formatTitle = (title: string): string =>
    truncateText(getPlainTitle(title)) || t('home.untitled');
  return (
    <>
      {home.drafts.map(({ projectId, title }, index) => (
        <Banner
          key={projectId}
          tone="info"
          testID={`home-draft-${index}`}
          message={t('home.draft_found', { title: formatTitle(title) })}
          action={{
            label: t('home.continue_draft'),
            testID: `home-draft-open-${index}`,
            onPress: () => onOpenDraft(projectId),
          }}
        />
      ))}
      {home.unreadableProjects.map(({ id, reason, title }, index) => (
        <Card key={id} testID={`home-unreadable-${index}`}>
          <Row>
            <IconTile name="warning-outline" tone="error" size={38} />
            <UiText variant="bodyBold">{formatTitle(title)}</UiText>
          </Row>
          <UiText variant="caption" color="textSecondary">
            {t(reason === 'damaged' ? 'home.damaged' : 'errors.data_newer_version.message')}
          </UiText>
          {reason === 'damaged' && (
            <Row wraps>
              <Button
                isCompact
                grows
                label={t('home.salvage')}
                testID={`home-salvage-${index}`}
                isBusy={home.busyProjectId === id}
                onPress={() => void home.salvageProject(id)}
              />
              <Button
                isCompact
                variant="outline"
                label={t('common.delete')}
                testID={`home-unreadable-delete-${index}`}
                onPress={() => void home.deleteProject(id, formatTitle(title))}
              />
            </Row>
          )}
        </Card>
      ))}
    </>
  );
}
