import type { SshBanner } from '@core/services/links/tunnel/connectPrompts';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';
import { nameOfHost } from './hostWords';

export function BannerSheet({ banner, onClose }: { banner: SshBanner; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('tunnel.banner.title')}
      footer={<Button grow kind="primary" label={t('tunnel.banner.continue')} onPress={onClose} />}
    >
      <Block>
        <Text variant="mono" color="textMuted">
          {nameOfHost(t, banner.server)}
        </Text>
        <Text selectable variant="mono">
          {banner.text.trimEnd()}
        </Text>
      </Block>
    </Sheet>
  );
}
