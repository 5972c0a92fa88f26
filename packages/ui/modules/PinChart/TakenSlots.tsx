import type { Widget } from '@core/services/widgets/WidgetService';
import { Block } from '@ui/components/Block';
import { Row } from '@ui/components/Row';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';

export function TakenSlots({ slots, onChoose }: { slots: Widget[]; onChoose(slot: number): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Block>
        <Text color="textMuted">{t('widgets.sheet.full')}</Text>
      </Block>
      {slots.map(
        ({ id, content }) =>
          content.kind === 'chart' && (
            <Row
              key={id}
              title={content.title}
              value={t('widgets.sheet.slot', { slot: id })}
              onPress={() => onChoose(id)}
            />
          ),
      )}
    </>
  );
}
