import { DEFERRED_RECOVERY, ORPHANED_TRANSACTION } from '@core/services/admin/sessions/sessionState';
import { i18next } from '@ui/assets/i18n';

export function blockerWords(id: number): string {
  if (id === ORPHANED_TRANSACTION) return i18next.t('admin.sessions.blockedByOrphan');
  if (id === DEFERRED_RECOVERY) return i18next.t('admin.sessions.blockedByRecovery');
  return i18next.t('admin.sessions.blockedBy', { id });
}
