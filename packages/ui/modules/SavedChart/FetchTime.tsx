import { Text } from '@ui/components/Text';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

/** A day and a time, never "5 minutes ago", which goes wrong on a screen left open and in a shared picture. */
export function FetchTime({ fetchedAt }: { fetchedAt: string }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted">
      {t('charts.status.fetched', { time: dayjs(fetchedAt).format('D MMM YYYY, HH:mm') })}
    </Text>
  );
}
