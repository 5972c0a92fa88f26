import { AI_PROVIDERS, type AiSettings, aiFormSchema, HOSTED_MODEL, hasKeyFor } from '@core/services/ai/aiSettings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { FormField } from '@ui/components/Field/FormField';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Segmented } from '@ui/components/Segmented';
import { Text } from '@ui/components/Text';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useSaveAiSettings } from '@ui/service/ai';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RemoveKeyButton } from './RemoveKeyButton';

export function SettingsForm({ saved }: { saved: AiSettings & { unreadable: number } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveAiSettings();
  const { control, formState, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(aiFormSchema),
    defaultValues: { provider: saved.provider, serverUrl: saved.serverUrl, model: saved.model, key: '' },
  });
  const [provider, serverUrl] = useWatch({ control, name: ['provider', 'serverUrl'] });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const hasKey = hasKeyFor({ provider, serverUrl }, saved);

  function chooseProvider(next: AiSettings['provider']) {
    if (next === provider) return;
    setValue('provider', next, { shouldDirty: true });
    // A key that was typed for one provider must not be saved for another.
    setValue('key', '');
    if (next === 'hosted' && getValues('model') === '') setValue('model', HOSTED_MODEL);
    if (next === 'selfHosted' && getValues('model') === HOSTED_MODEL) setValue('model', '');
    clearErrors();
  }

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const submit = () => handleSubmit((form) => save.mutate(form, { onSuccess: leave }))();

  return (
    <ScrollScreen
      title={t('ai.title')}
      footer={<Button grow kind="primary" label={t('common.save')} busy={save.isPending} onPress={submit} />}
    >
      <UnreadableNotice group="ai" count={saved.unreadable} />
      <Block>
        <Segmented
          label={t('ai.provider')}
          options={AI_PROVIDERS.map((value) => ({ value, label: t(`ai.providers.${value}`) }))}
          value={provider}
          onChange={chooseProvider}
        />
        <Text variant="caption" color="textMuted">
          {t(`ai.about.${provider}`)}
        </Text>
        {provider === 'selfHosted' && (
          <FormField
            control={control}
            name="serverUrl"
            label={t('ai.serverUrl')}
            placeholder="http://192.168.1.20:11434"
            hint={/^\s*http:/i.test(serverUrl) ? t('ai.plainHttp') : undefined}
            inputMode="url"
          />
        )}
        {provider !== 'none' && (
          <>
            <FormField control={control} name="model" label={t('ai.model')} />
            <FormField
              secret
              control={control}
              name="key"
              label={t('ai.key.label')}
              placeholder={t(hasKey ? 'ai.key.saved' : `ai.key.${provider}`)}
              hint={t(saved.keyRef && !hasKey ? 'ai.key.otherAddress' : 'ai.key.hint')}
            />
          </>
        )}
        {saved.keyRef ? <RemoveKeyButton /> : null}
      </Block>
    </ScrollScreen>
  );
}
