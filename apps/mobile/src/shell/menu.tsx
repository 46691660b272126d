import type { ReactNode } from 'react';
import { useWorkingSet } from '../sync/use-working-set';
import { LinkCard } from '../ui/card';
import { Stack } from '../ui/layout';
import type { MenuItem } from './feature';
import { useOpen } from './routes';

/** Those of the items that are for the user's role. */
export function Menu({ items, onChoose }: { items: MenuItem[]; onChoose?: () => void }): ReactNode {
  const { role } = useWorkingSet().me;
  const open = useOpen();
  const choose = ({ destination }: MenuItem): void => {
    onChoose?.();
    open(destination);
  };
  return (
    <Stack gap="s">
      {items
        .filter(({ roles }) => roles.includes(role))
        .map((item) => (
          <LinkCard key={item.label} icon={item.icon} title={item.label} onPress={() => choose(item)} />
        ))}
    </Stack>
  );
}
