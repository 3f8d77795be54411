import { useState } from 'react';
import { ROLES } from '@domain/permissions.js';
import { DataList, ListCard, PendingBadge, Pill, Row, Screen } from '../components/kit';
import { InviteSheet } from '../components/setup/InviteSheet';
import { UserSheet } from '../components/setup/UserSheet';
import { isPending, useRecords } from '../hooks/data';

function standing(user) {
  if (!user.active) return { label: 'Deactivated', tone: 'grey' };
  return user.authSubject ? { label: 'Active', tone: 'green' } : { label: 'Invited', tone: 'sky' };
}

const roleOf = (user) => ROLES[user.role].label;
const activeFirst = (a, b) => b.active - a.active || a.name.localeCompare(b.name);

const COLUMNS = [
  { key: 'name', title: 'Name', flex: 2, sortable: true },
  { key: 'email', title: 'E-mail', flex: 2, sortable: true },
  { key: 'role', title: 'Role', sortable: true, render: roleOf },
  {
    key: 'standing',
    title: 'Status',
    sortable: true,
    sortValue: (user) => standing(user).label,
    render: (user) => (
      <Row wrap>
        <Pill {...standing(user)} />
        <PendingBadge pending={user.pending} />
      </Row>
    ),
  },
];

export default function UsersScreen() {
  const users = useRecords(
    (records) =>
      records
        .all('users')
        .map((user) => ({ ...user, pending: isPending(user.id) }))
        .sort(activeFirst),
    [],
  );
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const open = (user) => setSheet({ user });
  return (
    <Screen
      scroll={false}
      fab={{ label: 'Invite someone', icon: 'person-add', onPress: () => setSheet({ invite: true }) }}
    >
      <DataList
        items={users}
        columns={COLUMNS}
        onPressRow={open}
        renderCard={(user) => (
          <ListCard
            title={user.name}
            pending={user.pending}
            pills={[standing(user)]}
            rows={[
              { icon: 'shield-checkmark-outline', text: roleOf(user) },
              user.email !== user.name && { icon: 'mail-outline', text: user.email },
            ]}
            onPress={() => open(user)}
          />
        )}
      />
      {sheet?.invite ? <InviteSheet user={sheet.user} onClose={close} /> : null}
      {sheet && !sheet.invite ? (
        <UserSheet user={sheet.user} onInviteAgain={() => setSheet({ ...sheet, invite: true })} onClose={close} />
      ) : null}
    </Screen>
  );
}
