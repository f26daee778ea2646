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

interface PickerProps {
  label: string;
  options: readonly Option<unknown>[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function OptionPicker({ label, options, selectedIndex, onSelect }: PickerProps): ReactNode {
  return (
    <Picker
      aria-label={label}
      // The native pickers drop aria-label, and TalkBack reads this instead of the selected item.
      accessibilityLabel={`${label}: ${options[selectedIndex]?.label ?? ''}`}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onSelect(Number(index))}
      dropdownIconColor={colors.card}
      style={[inputStyles.text, styles.picker]}
      itemStyle={inputStyles.text}
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

/** The wheel emits every row that it stops on, so `onSelect` is deferred until the sheet closes. */
function WheelSheet({
  selectedIndex,
  onSelect,
  onClose,
  ...picker
}: PickerProps & { onClose: () => void }): ReactNode {
  const [pendingIndex, setPendingIndex] = useState<number | null>(null);

  function commitSelection(): void {
    onClose();
    if (pendingIndex !== null && pendingIndex !== selectedIndex) onSelect(pendingIndex);
  }

  return (
    <Sheet
      title={picker.label}
      onClose={commitSelection}
      footer={<Button label="Done" variant="primary" onPress={commitSelection} />}
    >
      <OptionPicker {...picker} selectedIndex={pendingIndex ?? selectedIndex} onSelect={setPendingIndex} />
    </Sheet>
  );
}

/** The platform's own picker. A value that isn't among the options shows as the first. */
export function Select<Value>({ value, onChange, options, ...frame }: Props<Value>): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  function selectOption(index: number): void {
    // A sync can shorten `options` while the wheel is open.
    const option = options[index];
    if (option) onChange(option.value);
  }

  const picker = { label: frame.label, options, selectedIndex, onSelect: selectOption };

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <Field {...frame}>
        <FieldButton
          label={frame.label}
          text={options[selectedIndex]?.label ?? ''}
          icon="chevron-down"
          onPress={() => setIsWheelOpen(true)}
        />
        {isWheelOpen && <WheelSheet {...picker} onClose={() => setIsWheelOpen(false)} />}
      </Field>
    );
  }
  return (
    <Field {...frame}>
      <View style={[inputStyles.box, styles.box, Boolean(frame.error) && inputStyles.invalid]}>
        <OptionPicker {...picker} />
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
