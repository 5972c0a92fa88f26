import { addressOf, missingFrom } from '@core/services/ai/aiSettings';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Field } from '@ui/components/Field/Field';
import { Loaded } from '@ui/components/Loaded';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useAiSettings, useSuggestion } from '@ui/service/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  connectionId?: string;
  initialPrompt: string;
  /** Called as it is typed, so that closing the sheet loses nothing. */
  onPrompt(prompt: string): void;
  onSql(sql: string): void;
  onOpenSettings(): void;
}

export function AssistantSheet({ connectionId, initialPrompt, onPrompt, onSql, onOpenSettings }: Props) {
  const { t } = useTranslation();
  const settings = useAiSettings();
  const { suggestion, cancel } = useSuggestion(connectionId);
  const [prompt, setPrompt] = useState(initialPrompt);
  const { error, isPending } = suggestion;
  const missing = settings.data && missingFrom(settings.data);
  const address = settings.data && addressOf(settings.data);

  if (missing) {
    return (
      <Sheet
        title={t('ai.title')}
        footer={<Button grow kind="primary" label={t(`ai.missing.${missing}.action`)} onPress={onOpenSettings} />}
      >
        <Block>
          {error ? (
            <ErrorBanner error={error} />
          ) : (
            <Banner tone="info" title={t(`ai.missing.${missing}.title`)} message={t(`ai.missing.${missing}.message`)} />
          )}
        </Block>
      </Sheet>
    );
  }

  if (!address) {
    return (
      <Sheet title={t('ai.title')}>
        <Loaded query={settings}>{() => null}</Loaded>
      </Sheet>
    );
  }

  const footer = (
    <>
      {isPending && <Button label={t('common.cancel')} onPress={cancel} />}
      <Button
        grow
        kind="primary"
        label={t(isPending ? 'ai.asking' : 'ai.ask')}
        busy={isPending}
        disabled={prompt.trim() === ''}
        onPress={() => suggestion.mutate(prompt, { onSuccess: (sql) => onSql(sql) })}
      />
    </>
  );

  return (
    <Sheet title={t('ai.title')} firm={isPending} footer={footer}>
      <Block>
        {error && <ErrorBanner error={error} action={{ label: t('ai.openSettings'), onPress: onOpenSettings }} />}
        <Field
          multiline
          label={t('ai.prompt')}
          value={prompt}
          editable={!isPending}
          onChangeText={(text) => {
            setPrompt(text);
            onPrompt(text);
          }}
        />
        <Text variant="caption" color="textMuted">
          {t(connectionId ? 'ai.sends' : 'ai.sendsPrompt', { host: new URL(address).host })} {t('ai.neverRuns')}
        </Text>
      </Block>
    </Sheet>
  );
}
