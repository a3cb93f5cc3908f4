/** Opens the scanner with `card` selected, directly above the tabs. */
export function openCardScan(navigation, card) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [tabsRoute, { name: 'CardScan', params: { card } }] });
}
