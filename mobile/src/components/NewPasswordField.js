import { MIN_PASSWORD_LENGTH } from '@domain/accounts.js';
import { PasswordField } from './kit';

export const NewPasswordField = (props) => (
  <PasswordField
    isNew
    name="password"
    label="Password"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
    {...props}
  />
);
