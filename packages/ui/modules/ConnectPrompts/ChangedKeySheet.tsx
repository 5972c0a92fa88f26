import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { SwitchRow } from '@ui/components/SwitchRow';
import { Text } from '@ui/components/Text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fingerprint } from './Fingerprint';
import type { HostKeySheetProps } from './FirstContactSheet';
import { dayOfTrust, nameOfHost } from './hostWords';

/** Replacing takes two steps, so that the habit of tapping Trust cannot do it. */
export function ChangedKeySheet({ question: { server, trusted, offered }, onAnswer }: HostKeySheetProps) {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);
  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button
        grow
        kind="destructive"
        label={t('tunnel.changedKey.replace')}
        disabled={!isChecked}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Sheet title={t('tunnel.changedKey.title')} footer={footer}>
      <Block>
        <Banner tone="danger" title={nameOfHost(t, server)} message={t('tunnel.changedKey.message')} />
        {trusted ? (
          <Fingerprint label={t('tunnel.changedKey.trusted', { date: dayOfTrust(trusted) })} hostKey={trusted} />
        ) : (
          <Text color="textMuted">{t('tunnel.changedKey.unreadable')}</Text>
        )}
        <Fingerprint label={t('tunnel.changedKey.offered')} hostKey={offered} />
      </Block>
      <SwitchRow title={t('tunnel.changedKey.checked')} value={isChecked} onChange={setIsChecked} />
    </Sheet>
  );
}
