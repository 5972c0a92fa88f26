import { formatSshAddress, type SshHost, type TrustedHost } from '@core/services/hostKeys/trustedHost';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

export function nameOfHost(t: TFunction, server: SshHost): string {
  const host = formatSshAddress(server);
  return server.via ? t('tunnel.via', { host, jump: formatSshAddress(server.via) }) : host;
}

export function dayOfTrust({ trustedAt }: TrustedHost): string {
  return dayjs(trustedAt).format('D MMM YYYY');
}
