import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
  },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
