import type { HopRole } from '@core/services/connections/hops';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from '../connectionForm';
import type { PasswordProps } from '../PasswordField';
import { HopFields } from './HopFields';
import { HOP_PATHS } from './sshForm';

export function SshSection({ control, savedKinds }: PasswordProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('connections.tunnel')}>
      <HopSwitch control={control} hop="bastion">
        <HopFields control={control} savedKinds={savedKinds} hop="bastion" />
        <HopSwitch control={control} hop="jump">
          <HopFields control={control} savedKinds={savedKinds} hop="jump" />
        </HopSwitch>
      </HopSwitch>
    </Section>
  );
}

function HopSwitch({ control, hop, children }: SectionProps & { hop: HopRole; children: ReactNode }) {
  const { t } = useTranslation();
  const { value: enabled, onChange } = useController({ control, name: `${HOP_PATHS[hop]}.enabled` }).field;
  return (
    <>
      <SwitchRow
        title={t(`connections.ssh.${hop}.use`)}
        detail={t(`connections.ssh.${hop}.useDetail`)}
        value={enabled}
        onChange={onChange}
      />
      {enabled && children}
    </>
  );
}
