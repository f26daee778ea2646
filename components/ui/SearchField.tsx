import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';

export function SearchField(props: FieldProps<string> & { placeholder: string }): ReactNode {
  const trailing = props.value ? (
    <IconButton label="Clear search" icon="x" variant="quiet" onPress={() => props.onChange('')} />
  ) : (
    <View style={styles.glass}>
      <Icon name="search" color="textSoft" />
    </View>
  );
  return (
    <TextField
      {...props}
      hideLabel
      trailing={trailing}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}

const styles = StyleSheet.create({ glass: { padding: space.snug, pointerEvents: 'none' } });
