import { useState } from 'react';
import { View, unstable_createElement as createElement } from 'react-native';
import { boxStyle, controlStyle } from './Input';

const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  time: { type: 'time' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
};

const BrowserInput = (props) => createElement('input', props);

export function WallClockInput({ mode, label, value, onChange, invalid, disabled }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={boxStyle({ focused, invalid, disabled })}>
      <BrowserInput
        {...INPUTS[mode]}
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        disabled={disabled}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[controlStyle, { fontFamily: 'System' }]}
      />
    </View>
  );
}
