/** Opens the route `name` with only the tabs below it. */
export function openAboveTabs(navigation, name, params) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [tabsRoute, { name, params }] });
}
