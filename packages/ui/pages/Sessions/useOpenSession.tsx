import type { SessionState } from '@core/services/admin/sessions/sessionState';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { showSuccess } from '@ui/components/Toast';
import { dotted } from '@ui/modules/Report/words';
import { useKillSession } from '@ui/service/admin';
import { useConnection } from '@ui/service/connections';
import { useTranslation } from 'react-i18next';
import { SessionSheet } from './SessionSheet';

/** Shows a session, and kills it if the user asks for that and then confirms. */
export function useOpenSession(connectionId: string) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.sessions' });
  const connection = useConnection(connectionId).data?.name;
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const killing = useKillSession(connectionId);

  const confirmKill = ({ id, login, host, program, isOwn }: SessionState) =>
    confirm({
      title: t('killTitle', { id, connection }),
      message: t('killMessage', { who: dotted(login, host, program, isOwn && t('own')) }),
      confirmLabel: t('killConfirm'),
      destructive: true,
    });

  return async (session: SessionState) => {
    const wantsKill = await openSheet<boolean>((close) => (
      <SessionSheet connectionId={connectionId} session={session} onClose={close} />
    ));
    if (!wantsKill || !(await confirmKill(session))) return;
    killing.mutate(session, { onSuccess: () => showSuccess(t('killed', { id: session.id })) });
  };
}
