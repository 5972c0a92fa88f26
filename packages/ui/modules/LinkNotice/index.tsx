import { hasCode } from '@core/ports/errors';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { useLinkStatus, useReconnect } from '@ui/service/links';
import { useIsOnline } from '@ui/service/network';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  connectionId: string;
  /** What the screen shows below the notice, which is then not said twice. */
  shownError?: unknown;
}

/** Tells a database screen's user that there is no network, or that the link is lost or being rebuilt. */
export function LinkNotice({ connectionId, shownError }: Props) {
  const notice = useNotice(connectionId, shownError);
  if (!notice) return null;
  return (
    <Block>
      <Banner {...notice} />
    </Block>
  );
}

function useNotice(connectionId: string, shownError: unknown): ComponentProps<typeof Banner> | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, isReconnecting, error } = useLinkStatus(connectionId);
  const reconnect = useReconnect(connectionId);

  if (!isOnline && hasCode(shownError, 'offline')) return undefined;
  if (!isOnline) return { tone: 'warning', title: t('common.error.offline'), message: t('connections.notice.offline') };
  if (isReconnecting) return { tone: 'info', title: t('connections.notice.reconnecting') };
  if (!error) return undefined;
  return {
    tone: 'danger',
    title: t(state === 'connected' ? 'connections.notice.noNewSession' : 'connections.notice.notConnected'),
    // The network is back by now, so "No network" would mislead.
    message: error.code === 'offline' ? undefined : error.message,
    action: { label: t('connections.notice.reconnect'), onPress: reconnect.mutate },
  };
}
