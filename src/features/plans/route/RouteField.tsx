import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconBadge, ListRow, MenuSheet } from '../../../components/ui';
import type { PlannedRoute } from '../../../domain/routes/plannedRoute';
import { useServices } from '../../../hooks/useServices';
import type { RouteEntry } from '../../../store/routeStore';
import { RouteImportSheet } from './RouteImportSheet';
import { RouteRow } from './RouteRow';

type Props = RouteEntry & { onChange: (route: PlannedRoute | null) => void };

/** The list row that attaches, replaces and removes the route of the editor's draft. */
export function RouteField({ status, route, onChange }: Props) {
  const { routeImport } = useServices();
  const step = useStore(routeImport.store, (state) => state.step);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  function chooseFile() {
    Keyboard.dismiss();
    return routeImport.importRoutes();
  }

  function renderRow() {
    if (route) {
      const menuIcon = <Icon name="ellipsis-horizontal" color="textTertiary" />;
      return <RouteRow route={route} trailing={menuIcon} onPress={openMenu} />;
    }
    if (status === 'failed') {
      return (
        <ListRow
          title="The route couldn’t be loaded"
          subtitle="Replace it or remove it"
          leading={<IconBadge icon="warning-outline" tone="warning" />}
          onPress={openMenu}
        />
      );
    }
    const badge = <IconBadge icon="trail-sign-outline" />;
    if (status === 'loading') return <ListRow title="Loading…" leading={badge} />;
    return <ListRow title="Attach a GPX route" leading={badge} onPress={chooseFile} />;
  }

  return (
    <>
      {renderRow()}
      {step && <RouteImportSheet step={step} onSelect={onChange} onChooseFile={chooseFile} />}
      {isMenuOpen && (
        <MenuSheet
          title="Change the route"
          items={[
            { title: 'Choose another file', icon: 'document-text-outline', onSelect: chooseFile },
            {
              title: 'Remove route',
              icon: 'trash-outline',
              isDestructive: true,
              onSelect: () => onChange(null),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
