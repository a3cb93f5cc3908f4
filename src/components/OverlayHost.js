import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortalElementsContext } from '../context/PortalContext.js';

function Layer({ isCovered, children }) {
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Stacks the open sheets and dialogs over `children`. Only the top layer can be reached. */
export function OverlayHost({ children }) {
  const overlays = [...use(PortalElementsContext)];
  return (
    <View style={styles.host}>
      <Layer isCovered={overlays.length > 0}>{children}</Layer>
      {overlays.map(([id, element], index) => (
        <Layer key={id} isCovered={index < overlays.length - 1}>
          {element}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
});
