import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton, boxStyle } from './Input';

export function Select({ label, options, chosen, invalid, disabled, onChoose }) {
  const [open, setOpen] = useState(false);
  const picker = (style) => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={String(chosen.value ?? '')}
      onValueChange={(_, index) => onChoose(index)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value ?? '')} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'android') {
    return <View style={boxStyle({ invalid, disabled })}>{picker({ flex: 1, color: colors.text })}</View>;
  }
  // On iOS the picker is a tall wheel, so it waits in a sheet.
  const close = () => setOpen(false);
  return (
    <>
      <PickerButton
        {...{ label, invalid, disabled }}
        text={chosen.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={label}
        scroll={false}
        onClose={close}
        footer={<Button title="Done" onPress={close} />}
      >
        {picker()}
      </Sheet>
    </>
  );
}
