import { z } from 'zod';
import { sendSwitchList } from '@domain/actions/switchLists';
import { email } from '@domain/shapes';
import { performAndWait } from '../../hooks/data';
import { EmailField, FormSheet, Text, useShapeForm } from '../kit';

const shape = z.object({ to: email });

export function SendListSheet({ list, yard, onClose }) {
  const form = useShapeForm({
    shape,
    defaultValues: { to: list.mail?.to ?? yard.railroadEmail ?? '' },
    async onSubmit({ to }) {
      await performAndWait(sendSwitchList, { id: list.id, to });
      onClose();
    },
  });
  return (
    <FormSheet visible form={form} title="E-mail the switch list" submitLabel="Send" onClose={onClose}>
      <EmailField name="to" label="Railroad’s e-mail address" />
      <Text variant="secondary">
        It goes as text, with the PDF attached. Once it is sent, the list cannot be changed.
      </Text>
    </FormSheet>
  );
}
