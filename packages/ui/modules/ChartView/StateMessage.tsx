import type { ChartType } from '@core/chart/design';
import type { ChartState } from '@core/chart/model';
import { useTranslation } from 'react-i18next';
import { ChartMessage } from './ChartMessage';
import { TYPE_ICONS } from './typeIcons';

interface Props {
  state: ChartState;
  height: number;
  onChooseType?(type: ChartType): void;
}

/** Why the data has no picture, with the way to a type that can draw it. */
export function StateMessage({ state: { message, hint, offer }, height, onChooseType }: Props) {
  const { t } = useTranslation();
  const action = offer &&
    onChooseType && { label: t(`charts.showAs.${offer}`), icon: TYPE_ICONS[offer], onPress: () => onChooseType(offer) };
  return <ChartMessage height={height} message={message} hint={hint} action={action} />;
}
