import { useState } from 'react';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { Field, Input } from './Input';
import { bindable } from './bindable';

function TextControl({ label, optional, hint, error, value, onChange, suffix, inputRef, onEnter, style, ...props }) {
  return (
    <Field label={label} optional={optional} hint={hint} error={error} style={style}>
      <Input
        ref={inputRef}
        aria-label={label}
        invalid={error}
        value={String(value ?? '')}
        onChangeText={onChange}
        onSubmitEditing={props.multiline ? undefined : () => onEnter?.()}
        right={
          suffix ? (
            <Text variant="label" style={{ paddingRight: 10 }}>
              {suffix}
            </Text>
          ) : null
        }
        {...props}
      />
    </Field>
  );
}

function PasswordControl({ isNew = false, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextControl
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

// Text that is no whole number stays text, so that the form's shape refuses it and nothing typed is lost.
const toInteger = (text) => (/^-?\d{1,15}$/.test(text) ? Number(text) : text);

// The decimal keypads have no minus sign.
const keypad = (signed, inputMode) => (signed ? { keyboardType: 'numbers-and-punctuation' } : { inputMode });

export const TextField = bindable(TextControl);
export const PasswordField = bindable(PasswordControl);
export const MultilineField = bindable((props) => <TextControl multiline {...props} />);
export const EmailField = bindable((props) => (
  <TextControl inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
));
export const DecimalField = bindable(({ signed, ...props }) => (
  <TextControl {...keypad(signed, 'decimal')} {...props} />
));
export const IntegerField = bindable(({ signed, onChange, ...props }) => (
  <TextControl {...keypad(signed, 'numeric')} onChange={(text) => onChange(toInteger(text))} {...props} />
));
