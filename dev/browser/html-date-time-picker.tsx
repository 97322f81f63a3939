import { EARLIEST_DATE } from '@/constants/limits';
import { FONT_FAMILIES, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/services';
import type { ReactElement } from 'react';

export function HtmlDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={mode === 'date' ? EARLIEST_DATE : undefined}
      max={maximumDate}
      onChange={({ target }) => {
        // A half-typed value is empty, or has a year such as 0002.
        if (target.value && !target.validity.rangeUnderflow) onChange(target.value);
      }}
      style={{
        height: TOUCH_TARGET_SIZE,
        margin: `0 ${SPACING.sm}px ${SPACING.sm}px`,
        padding: `0 ${SPACING.sm}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADII.tile,
        background: colors.background,
        color: colors.textPrimary,
        font: `18px ${FONT_FAMILIES.bold}`,
      }}
    />
  );
}
