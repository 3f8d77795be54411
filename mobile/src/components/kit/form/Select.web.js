import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { boxStyle, controlStyle } from './Input';

export function Select({ label, options, chosen, invalid, disabled, onChoose }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={boxStyle({ focused, invalid, disabled })}>
      <Picker
        aria-label={label}
        enabled={!disabled}
        selectedValue={String(chosen.value ?? '')}
        onValueChange={(_, index) => onChoose(index)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[controlStyle, { appearance: 'none', paddingRight: 40, fontFamily: 'System' }]}
      >
        {options.map((option) => (
          <Picker.Item key={String(option.value)} label={option.label} value={String(option.value ?? '')} />
        ))}
      </Picker>
      <Icon name="chevron-down" size={20} style={{ position: 'absolute', right: 14, pointerEvents: 'none' }} />
    </View>
  );
}
