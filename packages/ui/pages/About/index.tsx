import { Arch } from '@ui/components/Arch';
import { Row } from '@ui/components/Row';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Section } from '@ui/components/Section';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Constants from 'expo-constants';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PROMISES = [
  { name: 'collected', icon: EyeOff },
  { name: 'sent', icon: Route },
  { name: 'secrets', icon: LockKeyhole },
] as const;

export function AboutPage() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.about.title')}>
      <View style={styles.masthead}>
        <Arch icon={Database} />
        <Text variant="strong" style={styles.tagline}>
          {t('settings.about.tagline')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Section title={t('settings.about.privacy')}>
        {PROMISES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.about.${name}.title`)}
            detail={t(`settings.about.${name}.detail`)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.xs, padding: space.xl },
  tagline: { marginTop: space.md, textAlign: 'center' },
});
