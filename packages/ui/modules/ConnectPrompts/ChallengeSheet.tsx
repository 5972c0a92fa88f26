import type { ChallengeQuestion } from '@core/services/links/tunnel/connectPrompts';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field/Field';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { Text } from '@ui/components/Text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOfHost } from './hostWords';

interface Props {
  question: ChallengeQuestion;
  onAnswer(answers?: string[]): void;
}

/** The server's own prompts. An empty answer is allowed, since some servers take it to mean "send a push". */
export function ChallengeSheet({ question: { server, user, name, instruction, prompts }, onAnswer }: Props) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState(prompts.map(() => ''));
  const introduction = `${name}\n${instruction}`.trim();
  const send = () => onAnswer(answers);
  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onAnswer()} />
      <Button grow kind="primary" label={t('tunnel.challenge.send')} onPress={send} />
    </>
  );

  return (
    <FormSheet firm hasChanges={answers.some(Boolean)} title={t('tunnel.challenge.title')} footer={footer}>
      <Block>
        <Text variant="mono" color="textMuted">
          {`${user}@${nameOfHost(t, server)}`}
        </Text>
        {introduction ? <Text selectable>{introduction}</Text> : null}
        {prompts.map(({ text, echo }, place) => (
          <Field
            // biome-ignore lint/suspicious/noArrayIndexKey: prompts may repeat, and never move
            key={place}
            mono
            autoComplete="one-time-code"
            secret={!echo}
            label={text.trim().replace(/:$/, '') || t('tunnel.challenge.answer')}
            value={answers[place]}
            onChangeText={(typed) => setAnswers(answers.map((answer, index) => (index === place ? typed : answer)))}
            onSubmitEditing={place === prompts.length - 1 ? send : undefined}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t('tunnel.challenge.notSaved')}
        </Text>
      </Block>
    </FormSheet>
  );
}
