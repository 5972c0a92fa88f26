import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { type Connection, type ConnectionSettings, DEFAULT_CONNECTION } from '@core/services/connections/connection';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@ui/components/Button';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { showError } from '@ui/components/Toast';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { UnlockProgress } from '@ui/modules/KeyPicker/UnlockProgress';
import { useSavedPasswordKinds } from '@ui/service/connections';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState } from 'react';
import { type FieldErrors, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ConnectionFields, formRules, toFields } from './connectionForm';
import { LabelSection } from './LabelSection';
import { LoginSection } from './LoginSection';
import { SecuritySection } from './SecuritySection';
import { ServerSection } from './ServerSection';
import { SshSection } from './ssh/SshSection';
import { TestSheet } from './TestSheet';
import { useSaveConnection } from './useSaveConnection';

export function Editor({ saved }: { saved?: Connection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const saving = useSaveConnection();
  const savedKinds = useSavedPasswordKinds(saved?.id).data ?? [];
  // The form keeps what it opened with, while `saved` follows other devices.
  const [openedAs] = useState(saved);
  const form = useForm({ defaultValues: toFields(saved ?? DEFAULT_CONNECTION), resolver: zodResolver(formRules) });
  const { control } = form;
  const { allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  function toDraft(settings: ConnectionSettings): ConnectionDraft {
    const { passwords, passphrases } = form.getValues();
    return { id: saved?.id, openedAs, settings, passwords, passphrases };
  }

  function test(settings: ConnectionSettings) {
    openSheet((close) => <TestSheet draft={toDraft(settings)} onClose={close} />);
  }

  function save(settings: ConnectionSettings) {
    saving.mutate(toDraft(settings), {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
      onError: showError,
    });
  }

  const footer = (
    <>
      {saving.fraction !== undefined && (
        <View style={styles.progress}>
          <UnlockProgress fraction={saving.fraction} />
        </View>
      )}
      <Button
        grow
        icon={PlugZap}
        label={t('connections.test.action')}
        onPress={form.handleSubmit(test, reportMissingKey)}
      />
      <Button
        grow
        kind="primary"
        label={t('common.save')}
        busy={saving.isPending || saving.isSuccess}
        onPress={form.handleSubmit(save, reportMissingKey)}
      />
    </>
  );

  return (
    <ScrollScreen title={t(saved ? 'connections.edit' : 'connections.new')} footer={footer}>
      <LabelSection control={control} />
      <ServerSection form={form} />
      <LoginSection control={control} savedKinds={savedKinds} />
      <SshSection control={control} savedKinds={savedKinds} />
      <SecuritySection control={control} />
    </ScrollScreen>
  );
}

/** A text field with an error takes the focus, which scrolls it into view. A key picker cannot. */
function reportMissingKey({ ssh }: FieldErrors<ConnectionFields>) {
  const error = ssh?.keyRef ?? ssh?.jump?.keyRef;
  if (error) showError(error.message);
}

const styles = StyleSheet.create({
  progress: { width: '100%' },
});
