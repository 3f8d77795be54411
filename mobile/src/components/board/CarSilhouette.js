import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, tones } from '../../constants/theme';

const BODIES = {
  boxcar: 'M4 4H116V28H4ZM48 8V26H50V8ZM70 8V26H72V8Z',
  centerbeam: 'M2 2H118V28H2ZM7 6V23H30V6ZM34 6V23H58V6ZM62 6V23H86V6ZM90 6V23H113V6Z',
  flatcar: 'M2 22H118V28H2Z',
  gondola: 'M4 14H116V28H4ZM30 17V26H32V17ZM59 17V26H61V17ZM88 17V26H90V17Z',
  coil: 'M2 28V22H10V16Q10 8 20 8H48Q58 8 58 16V22H62V16Q62 8 72 8H100Q110 8 110 16V22H118V28Z',
  covered_hopper: 'M4 5H24V2H96V5H116V16L104 28H84L78 33L72 28H66L60 33L54 28H48L42 33L36 28H16L4 16Z',
  open_hopper: 'M4 7H116V18L104 28H82L73 33L64 28H56L47 33L38 28H16L4 18Z',
  tank: 'M16 6H53V2H67V6H104Q116 6 116 16Q116 24 108 25H118V28H2V25H12Q4 24 4 16Q4 6 16 6Z',
  well: 'M2 21H28L32 26H88L92 21H118V28H90V32H30V28H2ZM32 6H88V24H32Z',
  other: 'M10 9H110Q116 9 116 15V28H4V15Q4 9 10 9Z',
};

const WHEELS = [14, 26, 94, 106].map((x) => `M${x - 4} 32a4 4 0 1 0 8 0a4 4 0 1 0 -8 0`).join('');

const UNSQUEEZED = { flexShrink: 0 };

export const CarSilhouette = memo(function CarSilhouette({ carType, tone, width }) {
  return (
    <Svg aria-hidden width={width} height={width * 0.3} viewBox="0 0 120 36" style={UNSQUEEZED}>
      <Path d={BODIES[carType]} fill={tones[tone].solid} fillRule="evenodd" />
      <Path d={WHEELS} fill={colors.textSecondary} />
    </Svg>
  );
});
