import type { CSSProperties, ReactNode } from 'react';
import { colour, corner, size, typeface } from '@/theme/tokens';
import type { DateFieldProps } from './DateField.types';

const style: CSSProperties = {
  fontFamily: typeface.input.fontFamily,
  fontSize: typeface.input.fontSize,
  minHeight: size.touch,
  padding: '0 14px',
  border: `1.5px solid ${colour.line}`,
  borderRadius: corner.field,
  background: colour.well,
  color: colour.text,
  outline: 'revert',
};

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      style={style}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
