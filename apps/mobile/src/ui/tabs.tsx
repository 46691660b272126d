import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Option } from './chips';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

/** How much of the tab before the chosen one stays in view, to show that the strip scrolls. */
const PEEK = 72;

interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffsets = useRef(new Map<Value, number>());
  const scrollToSelected = (): void => {
    const x = scrollOffsets.current.get(value);
    if (x !== undefined) strip.current?.scrollTo({ x });
  };
  useEffect(scrollToSelected, [value]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => {
                scrollOffsets.current.set(option.value, Math.max(0, layout.x - PEEK));
                if (isChosen) scrollToSelected();
              }}
            >
              <View style={[styles.pill, isChosen && { backgroundColor: colors.ink }]}>
                <Text variant="strong" color={isChosen ? 'onSolid' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: space.m },
  pill: {
    marginVertical: space.xs,
    paddingHorizontal: space.m + 2,
    paddingVertical: space.s,
    borderRadius: radius.pill,
  },
});
