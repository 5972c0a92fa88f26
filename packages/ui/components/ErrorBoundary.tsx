import { useColors } from '@ui/theme/useColors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

/** Replaces a screen that failed to render with a way to start again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Failure onRestart={() => this.setState({ failed: false })} />;
  }
}

function Failure({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        failed
        icon={TriangleAlert}
        title={t('common.error.unexpected')}
        message={t('common.error.unexpectedHint')}
        action={{ label: t('common.error.restart'), onPress: onRestart }}
      />
    </View>
  );
}
