import { Linking, Platform } from 'react-native';

// Parentheses delimit the label of a geo URI, and Android decodes the query before it looks for them.
function encodeLabel(name) {
  return encodeURIComponent(name.replace(/[()]/g, ''));
}

export const mapsAdapter = {
  /** Opens the phone's maps app. Rejects if the phone has none. */
  openDirections: ({ name, lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}(${encodeLabel(name)})`,
    ),
};
