import { colors } from './colors';

export { colors, tones } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 };

/** Touch targets, sized for gloves. */
export const touch = { min: 48, main: 56, spot: 64 };

export const layout = { wideFrom: 900, sidebar: 280, sidebarCollapsed: 78, form: 760, page: 1200 };

export const type = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800', color: colors.text },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', color: colors.text },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', color: colors.text },
  code: { fontSize: 18, lineHeight: 24, fontWeight: '800', color: colors.brand, fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700', color: colors.textSecondary },
  secondary: { fontSize: 14, lineHeight: 20, color: colors.textMuted },
  pill: { fontSize: 13, lineHeight: 18, fontWeight: '700', color: colors.textSecondary },
};

export const raised = { boxShadow: `0 6px 18px ${colors.shadow}` };
