import { hintOf, messageOf } from '@core/ports/errors';
import type { ConnectionSettings } from '@core/services/connections/connection';
import { hopsOf } from '@core/services/connections/hops';
import { formatServerName } from '@core/services/connections/serverName';
import { formatSshAddress } from '@core/services/hostKeys/trustedHost';
import type { ConnectStep } from '@core/services/links/linkStatus';
import { formatDuration } from '@core/values/formatDuration';
import type { TFunction } from 'i18next';

export function wordStep(t: TFunction, { stage, hop, state, elapsedMs, progress }: ConnectStep) {
  const name = t(`connections.steps.${stage}`, { peer: t(`connections.peers.${hop ?? 'server'}`) });
  const percentage = progress === undefined ? undefined : `${Math.round(progress * 100)}%`;
  const figure = elapsedMs === undefined ? percentage : formatDuration(elapsedMs);
  const whole = [name, t(`connections.stepStates.${state}`), figure].filter(Boolean).join(', ');
  return { name, figure, whole };
}

/** A failed attempt as text for an administrator. Settings hold no secret, so neither does this. */
export function wordFailure(t: TFunction, settings: ConnectionSettings, steps: ConnectStep[], error: unknown): string {
  const hops = hopsOf(settings).map((hop) =>
    t(`connections.details.${hop.role}`, {
      login: `${hop.user}@${formatSshAddress(hop)}`,
      method: t(`connections.ssh.methods.${hop.method}`),
    }),
  );
  const server = t('connections.details.server', { server: formatServerName(settings), user: settings.user });
  const paragraphs = [
    [...hops, server],
    steps.map((step) => wordStep(t, step).whole),
    [messageOf(error), hintOf(error)],
  ];
  return paragraphs
    .map((lines) => lines.join('\n').trim())
    .filter(Boolean)
    .join('\n\n');
}
