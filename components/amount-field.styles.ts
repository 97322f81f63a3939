import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
  compact: { padding: SPACING.xs },
  regular: { minHeight: 100, padding: SPACING.md },
  large: { minHeight: 128, padding: SPACING.md },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  stepper: { alignItems: 'center', borderRadius: 16, backgroundColor: colors.surfaceTint },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  inputFrame: { flexShrink: 1, minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  sizer: { paddingHorizontal: 6, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.textPrimary,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    // The card's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingTop: SPACING.sm },
  largeUnit: { paddingTop: 26 },
}));
