import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { ProgressSheet } from '@ui/modules/ConnectProgress/ProgressSheet';
import { useConnectionTest } from '@ui/service/links';
import { useTranslation } from 'react-i18next';

export function TestSheet({ draft, onClose }: { draft: ConnectionDraft; onClose(): void }) {
  const { t } = useTranslation();
  const progress = useConnectionTest(draft);
  return (
    <ProgressSheet
      {...progress}
      title={t('connections.test.title')}
      settings={draft.settings}
      onEdit={onClose}
      onClose={onClose}
    />
  );
}
