import type { ReactNode } from 'react';
import { useWorkingSet } from '../sync/use-working-set';
import { Section } from '../ui/card';
import { LinkList } from '../ui/link-list';
import { MENU_SECTIONS, type MenuItem, useFeatures } from './feature';
import { useOpen } from './routes';
import { t } from './strings';

/** Those of the items that are for the user's role. */
export function Menu({ items, onChoose }: { items: MenuItem[]; onChoose?: () => void }): ReactNode {
  const { role } = useWorkingSet().me;
  const open = useOpen();
  const links = items
    .filter(({ roles }) => roles.includes(role))
    .map(({ label, icon, destination, Status }) => ({
      title: label,
      icon,
      children: Status && <Status />,
      onPress: () => {
        onChoose?.();
        open(destination);
      },
    }));
  return <LinkList links={links} />;
}

/** Every feature's `menu` items for the user's role, grouped in `MENU_SECTIONS` order and sorted by label. */
export function FeatureMenu(): ReactNode {
  const { role } = useWorkingSet().me;
  const permittedItems = useFeatures()
    .flatMap((feature) => feature.menu ?? [])
    .filter(({ roles }) => roles.includes(role))
    .sort((a, b) => a.label.localeCompare(b.label));
  return MENU_SECTIONS.map((section) => {
    const items = permittedItems.filter((item) => item.section === section);
    if (items.length === 0) return null;
    return (
      <Section key={section} title={t(`section.${section}`)}>
        <Menu items={items} />
      </Section>
    );
  });
}
