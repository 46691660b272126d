import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Lays keyed cards out in as many equal columns as fit, none under `narrowest`. A phone gets one. */
export function Columns({ narrowest, children }: { narrowest: number; children: ReactElement[] }): ReactNode {
  const [count, setCount] = useState(1);
  return (
    <View
      onLayout={({ nativeEvent }) => setCount(Math.max(1, Math.floor(nativeEvent.layout.width / narrowest)))}
      style={styles.rows}
    >
      {children.map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${Math.floor(1000 / count) / 10}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, rowGap: space.s },
  cell: { paddingHorizontal: space.xs },
});
