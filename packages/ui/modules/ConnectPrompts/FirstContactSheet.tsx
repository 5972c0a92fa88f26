import type { HostKeyQuestion } from '@core/services/hostKeys/trustedHost';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';
import { Fingerprint } from './Fingerprint';
import { nameOfHost } from './hostWords';

export interface HostKeySheetProps {
  question: HostKeyQuestion;
  onAnswer(isTrusted: boolean): void;
}

export function FirstContactSheet({ question, onAnswer }: HostKeySheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button grow kind="primary" label={t('tunnel.firstContact.trust')} onPress={() => onAnswer(true)} />
    </>
  );
  return (
    <Sheet title={t('tunnel.firstContact.title')} footer={footer}>
      <Block>
        <Text variant="mono" color="textMuted">
          {nameOfHost(t, question.server)}
        </Text>
        <Text>{t('tunnel.firstContact.message')}</Text>
        <Fingerprint label={t('tunnel.firstContact.fingerprint')} hostKey={question.offered} />
      </Block>
    </Sheet>
  );
}
