import { ROLES } from '@domain/permissions.js';
import { ActionRow, Field, Stack, bindable } from '../kit';

const DUTIES = {
  admin: 'Everything, with setup, users and connections',
  clerk: 'Yard work, customers, shipments and invoices',
  crew: 'Cars, goods, photos and their own tasks',
  viewer: 'Sees everything, changes nothing',
};

export const RoleField = bindable(({ value, onChange, error }) => (
  <Field label="Role" error={error}>
    <Stack gap="sm" role="radiogroup" aria-label="Role">
      {Object.entries(ROLES).map(([role, { label }]) => (
        <ActionRow
          key={role}
          role="radio"
          aria-checked={role === value}
          title={label}
          subtitle={DUTIES[role]}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  </Field>
));
