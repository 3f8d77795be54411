import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { companyZone } from '../../../utils/format';
import { Button, IconButton } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { PickerButton } from './Input';

const MODES = {
  date: { stored: 'yyyy-MM-dd', shown: 'LLL d, yyyy', icon: 'calendar-outline', steps: ['date'] },
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'time-outline', steps: ['time'] },
  datetime: {
    stored: "yyyy-MM-dd'T'HH:mm",
    shown: 'LLL d, yyyy, HH:mm',
    icon: 'calendar-outline',
    steps: ['date', 'time'],
  },
};

// The native pickers run in UTC, which makes their Date a plain wall-clock reading.
const AS_WALL_CLOCK = { timeZoneName: 'UTC', is24Hour: true };
const parse = (text) => DateTime.fromISO(text, { zone: 'utc', locale: 'en-US' });
const wallClockNow = () => DateTime.now().setZone(companyZone()).setZone('utc', { keepLocalTime: true });

function askAndroid([mode, ...later], value, done) {
  DateTimePickerAndroid.open({
    ...AS_WALL_CLOCK,
    mode,
    value,
    onValueChange: (_, picked) => (later.length ? askAndroid(later, picked, done) : done(picked)),
  });
}

export function WallClockInput({ mode, label, optional, value, onChange, invalid, disabled }) {
  const { stored, shown, icon, steps } = MODES[mode];
  const [draft, setDraft] = useState(null);

  function finish(date) {
    setDraft(null);
    onChange(DateTime.fromJSDate(date, { zone: 'utc', locale: 'en-US' }).toFormat(stored));
  }

  function open() {
    const start = (value ? parse(value) : wallClockNow()).toJSDate();
    if (Platform.OS === 'android') askAndroid(steps, start, finish);
    else setDraft(start);
  }

  return (
    <Row>
      <View style={{ flex: 1 }}>
        <PickerButton
          {...{ label, icon, invalid, disabled }}
          text={value ? parse(value).toFormat(shown) : undefined}
          placeholder="Choose…"
          onPress={open}
        />
      </View>
      {optional && value ? <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} /> : null}
      {draft ? (
        <Sheet
          title={label}
          scroll={false}
          onClose={() => setDraft(null)}
          footer={<Button title="Done" onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            {...AS_WALL_CLOCK}
            mode={mode}
            display="spinner"
            themeVariant="light"
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      ) : null}
    </Row>
  );
}
