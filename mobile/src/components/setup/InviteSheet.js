import { useState } from 'react';
import { inviteUser } from '@domain/actions/company.js';
import { shareText } from '../../services/deviceFiles';
import { performAndWait } from '../../hooks/data';
import { Banner, Button, Card, EmailField, FormSheet, Sheet, Text, useShapeForm } from '../kit';
import { RoleField } from './RoleField';

function InvitationLink({ email, inviteUrl, isMailed, onClose }) {
  const footer = (
    <>
      {inviteUrl ? <Button icon="share-outline" title="Share link" onPress={() => shareText(inviteUrl)} /> : null}
      <Button variant="secondary" title="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={inviteUrl ? 'Invitation ready' : 'Invitation pending'}
      subtitle={email}
      footer={footer}
      onClose={onClose}
    >
      {inviteUrl ? (
        <>
          <Text>
            {isMailed ? 'This link is being e-mailed to them.' : 'Send them this link.'} It works once, and whoever
            opens it joins your company.
          </Text>
          <Card>
            <Text selectable variant="label" testID="invite-link">
              {inviteUrl}
            </Text>
          </Card>
        </>
      ) : (
        <Banner
          icon="cloud-upload-outline"
          message="It will be sent when the server can be reached. To share the link yourself, open this person in the list then and make a new link."
        />
      )}
    </Sheet>
  );
}

export function InviteSheet({ user, onClose }) {
  const [invitation, setInvitation] = useState(null);
  const form = useShapeForm({
    shape: inviteUser.shape,
    defaultValues: { email: user?.email ?? '', role: user?.role ?? 'crew' },
    async onSubmit(input) {
      const reply = await performAndWait(inviteUser, input);
      setInvitation({ email: input.email, inviteUrl: reply?.inviteUrl, isMailed: reply?.isMailed });
    },
  });
  if (invitation) return <InvitationLink {...invitation} onClose={onClose} />;
  return (
    <FormSheet form={form} title="Invite someone" submitLabel="Make invitation" onClose={onClose}>
      <EmailField name="email" label="E-mail" autoComplete="off" />
      <RoleField name="role" />
    </FormSheet>
  );
}
