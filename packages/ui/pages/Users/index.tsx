import type { PrincipalList, Scope } from '@core/services/admin/users/principal';
import { Row } from '@ui/components/Row';
import { Tag } from '@ui/components/Tag';
import { Report, type ReportPart } from '@ui/modules/Report';
import { GapBanner } from '@ui/modules/Report/GapBanner';
import { catalogWords } from '@ui/modules/Report/words';
import type { PageProps } from '@ui/router/routes';
import { usePrincipals } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';

export function UsersPage({ route, navigation }: PageProps<'Users'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const query = usePrincipals(connectionId);

  const listPart = (title: string, { principals, gap }: PrincipalList): ReportPart => ({
    title,
    notice: gap && <GapBanner gap={gap} />,
    rows: principals.map(({ scope, name, type, isDisabled }) => (
      <Row
        key={name}
        title={name}
        detail={catalogWords(type)}
        onPress={() => navigation.navigate('User', { connectionId, scope, name })}
      >
        {isDisabled && <Tag label={t('disabled')} />}
      </Row>
    )),
  });
  const partsOf = ({ server, database }: Record<Scope, PrincipalList>) => [
    listPart(t('users.logins'), server),
    listPart(t('users.databaseUsers'), database),
  ];

  return <Report connectionId={connectionId} title={t('users.title')} query={query} partsOf={partsOf} />;
}
