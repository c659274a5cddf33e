import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { EmptyState } from './StateViews';

interface CrashBoundaryProps extends PropsWithChildren {
  readonly onError: (error: unknown) => void;
}

/** Catches a render error and offers to mount its children afresh, which leads back to Home. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashNotice({ onRestart }: { readonly onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollArea>
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          testID="crash"
          action={{ label: t('crash.restart'), testID: 'crash-restart', onPress: onRestart }}
        />
      </ScrollArea>
    </ScreenFrame>
  );
}
