import { contact as contactShape, updateCustomer } from '@domain/actions/customers';
import { useState } from 'react';
import { perform } from '../../hooks/data';
import { ActionRow, Button, Card, confirm, EmailField, FormSheet, Text, TextField, useShapeForm } from '../kit';

function ContactSheet({ customer, index, onClose }) {
  const contact = customer.contacts[index];

  async function replaceWith(...replacement) {
    const contacts = [...customer.contacts];
    contacts.splice(index, 1, ...replacement);
    await perform(updateCustomer, { id: customer.id, contacts });
    onClose();
  }

  async function remove() {
    if (await confirm({ title: `Remove ${contact.name}?`, confirmLabel: 'Remove', danger: true })) await replaceWith();
  }

  const form = useShapeForm({
    shape: contactShape,
    defaultValues: { name: '', role: null, email: null, phone: null, ...contact },
    onSubmit: (input) => replaceWith(input),
  });
  return (
    <FormSheet
      form={form}
      title={contact ? 'Edit contact' : 'New contact'}
      onClose={onClose}
      footer={contact ? <Button variant="dangerOutline" title="Remove contact" onPress={remove} /> : null}
    >
      <TextField name="name" label="Name" />
      <TextField name="role" label="Role" optional />
      <EmailField name="email" label="E-mail" optional />
      <TextField name="phone" label="Phone" inputMode="tel" optional />
    </FormSheet>
  );
}

export function ContactsCard({ customer, mayManage }) {
  const [editing, setEditing] = useState(null);
  const { contacts } = customer;
  return (
    <Card
      title="Contacts"
      action={mayManage && { label: 'Add contact', icon: 'add', onPress: () => setEditing(contacts.length) }}
    >
      {contacts.map(({ name, role, email, phone }, index) => (
        <ActionRow
          key={index}
          icon="person-outline"
          tone="sky"
          title={name}
          subtitle={[role, phone, email].filter(Boolean).join('\n')}
          onPress={mayManage ? () => setEditing(index) : undefined}
        />
      ))}
      {contacts.length ? null : <Text variant="secondary">No contacts yet.</Text>}
      {editing === null ? null : <ContactSheet customer={customer} index={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}
