import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type Link, LinkContent } from './card';
import { Divider } from './layout';
import { Tappable } from './tappable';
import { space } from './theme';

/** Related links as the rows of one card. More compact than a `LinkCard` for each. */
export function LinkList({ links }: { links: PropsWithChildren<Link>[] }): ReactNode {
  if (links.length === 0) return null;
  return (
    <Card style={styles.card}>
      {links.map(({ onPress, ...content }, index) => (
        <Fragment key={`${index}:${content.title}`}>
          {index > 0 && <Divider />}
          <Tappable onPress={onPress} style={styles.row}>
            <LinkContent {...content} />
          </Tappable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { paddingVertical: space.s },
});
