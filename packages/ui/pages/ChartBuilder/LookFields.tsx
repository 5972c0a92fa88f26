import { CHART_SORTS, type ChartDesign, canStack, NUMBER_STYLES, numberFormatSchema } from '@core/chart/design';
import type { ChartModel } from '@core/chart/model';
import { Button } from '@ui/components/Button';
import type { ChoiceProps } from '@ui/components/choice';
import { Labelled } from '@ui/components/Field/Labelled';
import { Segmented } from '@ui/components/Segmented';
import { useEditText } from '@ui/components/Sheet/useEditText';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';

const ARRANGEMENTS = ['grouped', 'stacked'] as const;

interface Props {
  design: ChartDesign;
  model?: ChartModel;
  onChange(changes: Partial<ChartDesign>): void;
}

/** How the chart shows its values. A choice that would change nothing is left out. */
export function LookFields({ design, model, onChange }: Props) {
  const { t } = useTranslation();
  const editText = useEditText();
  const { type, stacked, sort, format } = design;
  const canSort = type !== 'number' && (model?.kind !== 'plot' || model.x.kind === 'category');

  function editCurrency() {
    const toCode = (text: string) => text.trim().toUpperCase();
    editText({
      title: t('charts.builder.styles.currency'),
      label: t('charts.builder.currency'),
      hint: t('charts.builder.currencyHint'),
      initial: format.currency,
      autoCapitalize: 'characters',
      check: (text) => numberFormatSchema.shape.currency.safeParse(toCode(text)).error?.issues[0].message,
      save: async (text) => onChange({ format: { ...format, currency: toCode(text) } }),
    });
  }

  return (
    <>
      {canStack(design) && (
        <Choice
          label={t('charts.builder.arrangement')}
          options={ARRANGEMENTS.map((value) => ({ value, label: t(`charts.builder.${value}`) }))}
          value={stacked ? 'stacked' : 'grouped'}
          onChange={(value) => onChange({ stacked: value === 'stacked' })}
        />
      )}
      {canSort && (
        <Choice
          label={t('charts.builder.sort')}
          options={CHART_SORTS.map((value) => ({ value, label: t(`charts.builder.sorts.${value}`) }))}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
        />
      )}
      <Choice
        label={t('charts.builder.format')}
        hint={format.style === 'percent' ? t('charts.builder.percentHint') : undefined}
        options={NUMBER_STYLES.map((value) => ({ value, label: t(`charts.builder.styles.${value}`) }))}
        value={format.style}
        onChange={(style) => onChange({ format: { ...format, style } })}
      />
      {format.style === 'currency' && (
        <Button icon={Coins} label={t('charts.builder.changeCurrency', format)} onPress={editCurrency} />
      )}
    </>
  );
}

function Choice<Value extends string>({ hint, ...choice }: ChoiceProps<Value> & { hint?: string }) {
  return (
    <Labelled label={choice.label} hint={hint}>
      <Segmented {...choice} />
    </Labelled>
  );
}
