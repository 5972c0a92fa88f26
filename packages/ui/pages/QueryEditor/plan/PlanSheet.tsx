import { layOutPlan } from '@core/services/plans/layOutPlan';
import type { PlanStatement } from '@core/services/plans/plan';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { OperatorRow } from './OperatorRow';
import { StatementHeading } from './StatementHeading';

export function PlanSheet({ statements }: { statements: PlanStatement[] }) {
  const { t } = useTranslation();
  const sections = statements.map((statement, at) => {
    const data = layOutPlan(statement);
    return { statement, number: at + 1, data, lastLane: max(data, ({ lane }) => lane) ?? 0 };
  });
  return (
    <Sheet tall title={t('plan.title')}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <StatementHeading statement={section.statement} number={section.number} total={sections.length} />
        )}
        renderItem={({ item, section }) => <OperatorRow row={item} lastLane={section.lastLane} />}
      />
    </Sheet>
  );
}
