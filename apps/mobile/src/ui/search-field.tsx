import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from './text-field';
import { space } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Goes directly above the `List` that it filters. */
export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextField {...props} kind="code" enterKeyHint="search" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.m, paddingVertical: space.xs },
});
