import type { PlacedSession } from '@core/services/admin/sessions/sessionState';
import { formatDuration } from '@core/values/formatDuration';
import { formatSeconds } from '@core/values/formatSeconds';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { Tag } from '@ui/components/Tag';
import { Tags } from '@ui/modules/Report/Tags';
import { dotted } from '@ui/modules/Report/words';
import { space } from '@ui/theme/metrics';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blockerWords } from './blockerWords';

/** Deeper waiters would be squeezed off the screen. Their tags still name their blockers. */
const DEEPEST_INDENT = 4;

export function SessionRow({ placed, onPress }: { placed: PlacedSession; onPress(): void }) {
  const { session, depth, role } = placed;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.sessions' });
  const cpu = t('cpuUsed', { time: formatDuration(session.cpuMilliseconds) });
  const indent = depth > 0 && (
    <View style={{ marginStart: (Math.min(depth, DEEPEST_INDENT) - 1) * space.lg }}>
      <Icon glyph={CornerDownRight} color="textMuted" size={18} />
    </View>
  );
  return (
    <Row
      title={dotted(String(session.id), session.login)}
      detail={dotted(session.host, session.status, session.command, cpu)}
      leading={indent}
      onPress={onPress}
    >
      <Tags>
        {role && <Tag tone="danger" label={t(role)} />}
        {session.blockedBy.map((id) => (
          <Tag key={id} tone="warning" label={blockerWords(id)} />
        ))}
        {session.transactionSeconds !== undefined && (
          <Tag label={t('inTransaction', { time: formatSeconds(session.transactionSeconds) })} />
        )}
        {session.isOwn && <Tag tone="info" label={t('own')} />}
        {session.isSystem && <Tag label={t('system')} />}
      </Tags>
    </Row>
  );
}
