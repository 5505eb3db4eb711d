import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Icon, IconBadge, ListGroup, ListRow, MenuSheet } from '../../../components/ui';
import type { PlannedRoute } from '../../../domain/routes/plannedRoute';
import { useServices } from '../../../hooks/useServices';
import type { RouteEntry } from '../../../store/routeStore';
import { SPACING } from '../../../theme/layout';
import { RouteImportSheet } from './RouteImportSheet';
import { RouteRow } from './RouteRow';

type Props = RouteEntry & { onChange: (route: PlannedRoute | null) => void };

/** Attaches, replaces and removes the route of the editor's draft. */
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
    return (
      <ListRow
        title="Attach a GPX route"
        subtitle="From any route planner"
        leading={badge}
        onPress={chooseFile}
      />
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">Route</AppText>
      <ListGroup>{renderRow()}</ListGroup>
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
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, paddingBottom: SPACING.sectionGap } });
