import type { PlanStatement } from '@core/services/plans/plan';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';

interface Props {
  statement: PlanStatement;
  number: number;
  total: number;
}

export function StatementHeading({ statement: { text, cost, missingIndexes }, number, total }: Props) {
  const { t } = useTranslation();
  const title = [
    t('plan.statement', { number, total }),
    cost > 0 && t('plan.cost', { cost: Number(cost.toPrecision(3)) }),
  ];
  return (
    <Block>
      <Text role="heading" variant="label" color="accent">
        {title.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="mono" color="textMuted" numberOfLines={3}>
        {text.replace(/\n\s+/g, '\n')}
      </Text>
      {missingIndexes.map(({ impact, definition }) => (
        <Banner
          key={`${impact} ${definition}`}
          tone="info"
          title={t('plan.missingIndex', { impact: Math.round(impact) })}
          message={definition}
        />
      ))}
    </Block>
  );
}
