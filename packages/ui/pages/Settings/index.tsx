import { APPEARANCES } from '@core/services/settings/settings';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Loaded } from '@ui/components/Loaded';
import { Row } from '@ui/components/Row';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Section } from '@ui/components/Section';
import { Segmented } from '@ui/components/Segmented';
import { SwitchRow } from '@ui/components/SwitchRow';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useChangeSettings, useSettings } from '@ui/service/settings';
import { useUnreadableCount } from '@ui/service/unreadable';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AiRow } from './AiRow';
import { RowLimitRow } from './RowLimitRow';
import { SyncSection } from './SyncSection';

export function SettingsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stored = useSettings();
  const change = useChangeSettings();
  const unreadable = useUnreadableCount('settings');

  return (
    <ScrollScreen title={t('common.tabs.Settings')}>
      <Loaded query={stored}>
        {(settings) => (
          <>
            <UnreadableNotice group="settings" count={unreadable} />
            <Section title={t('settings.appearance.title')}>
              <Block>
                <Segmented
                  label={t('settings.appearance.title')}
                  options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
                  value={settings.appearance}
                  onChange={(appearance) => change.mutate({ appearance })}
                />
              </Block>
            </Section>
            <Section title={t('settings.queries')}>
              <RowLimitRow rowLimit={settings.rowLimit} />
              <AiRow />
            </Section>
            <SyncSection />
            <Section title={t('map.setting.section')}>
              <SwitchRow
                icon={MapIcon}
                title={t('map.setting.title')}
                detail={t('map.setting.detail')}
                value={settings.allowsMapTiles}
                onChange={(allowsMapTiles) => change.mutate({ allowsMapTiles })}
              />
            </Section>
            <Section title={t('settings.ssh')}>
              <Row icon={KeyRound} title={t('sshKeys.title')} onPress={() => navigation.navigate('SshKeys')} />
              <Row
                icon={ShieldCheck}
                title={t('tunnel.trustedHosts.title')}
                onPress={() => navigation.navigate('TrustedHosts')}
              />
            </Section>
            <Section title={t('settings.app')}>
              <Row icon={Info} title={t('settings.about.title')} onPress={() => navigation.navigate('About')} />
            </Section>
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
