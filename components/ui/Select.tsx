import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, FieldButton, type FieldProps, inputStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { colors, INPUT_HEIGHT, radius, space } from '@/constants/theme';

interface Props<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
}

/** The platform's own picker. A value that isn't among the options shows as the first. */
export function Select<Value>({ value, onChange, options, ...frame }: Props<Value>): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const chosen = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const picker = (
    <Picker
      aria-label={frame.label}
      selectedValue={String(chosen)}
      onValueChange={(index) => onChange(options[Number(index)]!.value)}
      dropdownIconColor={colors.card}
      style={[inputStyles.text, styles.picker]}
      itemStyle={inputStyles.text}
    >
      {options.map(({ label }, index) => (
        <Picker.Item key={index} label={label} value={String(index)} />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    const close = (): void => setIsWheelOpen(false);
    return (
      <Field {...frame}>
        <FieldButton
          label={frame.label}
          text={options[chosen]?.label ?? ''}
          icon="chevron-down"
          onPress={() => setIsWheelOpen(true)}
        />
        {isWheelOpen && (
          <Sheet
            title={frame.label}
            onClose={close}
            footer={<Button label="Done" variant="primary" onPress={close} />}
          >
            {picker}
          </Sheet>
        )}
      </Field>
    );
  }
  return (
    <Field {...frame}>
      <View style={[inputStyles.box, styles.box, Boolean(frame.error) && inputStyles.invalid]}>
        {picker}
        <View style={styles.arrow}>
          <Icon name="chevron-down" size={18} color="textSoft" />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  picker: {
    minHeight: INPUT_HEIGHT - 2,
    paddingLeft: space.md,
    paddingRight: space.xl + space.xs,
    backgroundColor: colors.card,
    borderWidth: 0,
    borderRadius: radius.group,
  },
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
