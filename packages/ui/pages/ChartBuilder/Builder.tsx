import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field/Field';
import { Screen } from '@ui/components/Screen/Screen';
import { ReviewNotice } from '@ui/modules/SavedChart/ReviewNotice';
import { space } from '@ui/theme/metrics';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ColumnFields } from './ColumnFields';
import { LookFields } from './LookFields';
import { Preview } from './Preview';
import { TypePicker } from './TypePicker';
import { type BuilderStart, useDraft } from './useDraft';
import { useSaveDraft } from './useSaveDraft';

/** The preview stays in sight while the choices scroll under it. */
export function Builder(start: BuilderStart) {
  const { t } = useTranslation();
  const { saved, query, source } = start;
  const draft = useDraft(start);
  const { save, isSaving } = useSaveDraft(start, draft);
  const { design, columns, model, title, change, changeType } = draft;
  const hasTitle = title.trim() !== '';

  const footer = (
    <Button
      grow
      kind="primary"
      label={t('charts.builder.save')}
      disabled={!hasTitle || design.ys.length === 0}
      busy={isSaving}
      onPress={save}
    />
  );

  return (
    <Screen title={t(saved ? 'charts.edit' : 'charts.new')} subtitle={query?.title} footer={footer}>
      {query && !source.isSeen ? (
        <Block>
          <ReviewNotice query={query} />
        </Block>
      ) : (
        <Preview
          model={model}
          rowCount={draft.rows?.set.rows.length}
          reading={draft.reading}
          onChooseType={changeType}
        />
      )}
      {(saved || columns.length > 0) && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.form}
        >
          <TypePicker value={design.type} onChange={changeType} />
          <Field
            label={t('charts.builder.title')}
            value={title}
            onChangeText={draft.setTitle}
            autoCapitalize="sentences"
            hint={query ? undefined : t('charts.builder.savesQuery')}
            error={hasTitle ? undefined : t('charts.builder.titleRequired')}
          />
          {columns.length > 0 && <ColumnFields design={design} columns={columns} onChange={change} />}
          <LookFields design={design} model={model} onChange={change} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg },
});
