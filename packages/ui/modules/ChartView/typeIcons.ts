import type { ChartType } from '@core/chart/design';
import type { Glyph } from '@ui/components/Icon';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Hash from 'lucide-react-native/icons/hash';

export const TYPE_ICONS: Record<ChartType, Glyph> = {
  line: ChartLine,
  bar: ChartColumn,
  pie: ChartPie,
  scatter: ChartScatter,
  number: Hash,
};
