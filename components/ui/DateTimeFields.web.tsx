import { type CSSProperties, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps, inputStyles } from '@/components/ui/Field';
import { colors, INPUT_FONT_SIZE, INPUT_HEIGHT, radius, space } from '@/constants/theme';
import { dateSchema, timeSchema } from '@/types/fields';

// A year passes through 0002, 0020 and 0202 as it is typed.
const COMPLETE = { date: dateSchema.regex(/^[12]/), time: timeSchema };

/** The browser's own picker, which follows the device's locale and takes typing. */
function PickerField({
  type,
  value,
  onChange,
  ...frame
}: FieldProps<string> & { type: keyof typeof COMPLETE }): ReactNode {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <Field {...frame}>
      <View style={[inputStyles.box, Boolean(frame.error) && inputStyles.invalid]}>
        <input
          type={type}
          required
          aria-label={frame.label}
          value={halfTyped ?? value}
          onChange={({ target }) => {
            const isComplete = COMPLETE[type].safeParse(target.value).success;
            setHalfTyped(isComplete ? null : target.value);
            if (isComplete) onChange(target.value);
          }}
          onBlur={() => setHalfTyped(null)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

export function DateField(props: FieldProps<string>): ReactNode {
  return <PickerField type="date" {...props} />;
}

export function TimeField(props: FieldProps<string>): ReactNode {
  return <PickerField type="time" {...props} />;
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  height: INPUT_HEIGHT - 2,
  padding: `0 ${space.sm}px 0 ${space.snug + 2}px`,
  border: 'none',
  borderRadius: radius.group,
  background: 'none',
  color: colors.text,
  fontFamily: 'inherit',
  fontSize: INPUT_FONT_SIZE,
};
