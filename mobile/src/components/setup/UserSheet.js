import { updateUser } from '@domain/actions/company.js';
import { perform } from '../../hooks/data';
import { Button, FormSheet, confirm, toast, useShapeForm } from '../kit';
import { RoleField } from './RoleField';

export function UserSheet({ user, onInviteAgain, onClose }) {
  const invited = !user.authSubject;

  async function change(fields, outcome) {
    await perform(updateUser, { id: user.id, ...fields });
    toast.success(outcome);
    onClose();
  }

  const form = useShapeForm({
    shape: updateUser.shape,
    defaultValues: { role: user.role },
    onSubmit: (input) => change(input, 'Role saved'),
  });

  async function deactivate() {
    const agreed = await confirm({
      title: `Deactivate ${user.name}?`,
      message: invited
        ? 'Their invitation link stops working.'
        : 'They are signed out at once, and work still unsent on their device cannot be sent. Their history stays.',
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (agreed) await change({ active: false }, `${user.name} deactivated`);
  }

  const footer = user.active ? (
    <Button small variant="dangerOutline" title="Deactivate" onPress={deactivate} />
  ) : (
    <Button
      small
      variant="secondary"
      title="Reactivate"
      onPress={() => change({ active: true }, `${user.name} reactivated`)}
    />
  );
  return (
    <FormSheet
      form={form}
      title={user.name}
      subtitle={invited ? 'Has not joined yet' : user.email}
      footer={footer}
      onClose={onClose}
    >
      <RoleField name="role" />
      {invited ? <Button variant="secondary" icon="link" title="Make a new link" onPress={onInviteAgain} /> : null}
    </FormSheet>
  );
}
