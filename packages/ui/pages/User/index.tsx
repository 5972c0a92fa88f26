import type { Permission, Privileges } from '@core/services/admin/users/principal';
import { Row } from '@ui/components/Row';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { Report, type ReportPart } from '@ui/modules/Report';
import { GapBanner } from '@ui/modules/Report/GapBanner';
import { Tags } from '@ui/modules/Report/Tags';
import type { PageProps } from '@ui/router/routes';
import { usePrivileges } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';

export function UserPage({ route }: PageProps<'User'>) {
  const { connectionId, scope, name } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.users' });
  const query = usePrivileges(connectionId, { scope, name });

  const permissionRow = ({ name, securable, role, mayGrant }: Permission) => (
    <Row key={`${name} ${securable} ${role}`} title={name} detail={securable ?? t(`whole.${scope}`)}>
      <Tags>
        {role !== undefined && <Tag label={t('through', { role })} />}
        {mayGrant && <Tag tone="info" label={t('mayGrant')} />}
      </Tags>
    </Row>
  );

  function partsOf({ roles, permissions, gap }: Privileges): ReportPart[] {
    const permissionPart = (state: Permission['state']) => ({
      title: t(state),
      rows: permissions.filter((permission) => permission.state === state).map(permissionRow),
    });
    return [
      { notice: gap && <GapBanner gap={gap} /> },
      {
        title: t('roles'),
        notice: (
          <Text variant="caption" color="textMuted">
            {t('fixedRoles')}
          </Text>
        ),
        rows: roles.map((role) => (
          <Row key={role.name} title={role.name} detail={role.isInherited ? t('inherited') : undefined} />
        )),
      },
      { ...permissionPart('denied'), whenEmpty: t('none') },
      { ...permissionPart('granted'), whenEmpty: t('none') },
      permissionPart('revoked'),
    ];
  }

  const subtitle = t(`kind.${scope}`);
  return <Report connectionId={connectionId} title={name} subtitle={subtitle} query={query} partsOf={partsOf} />;
}
