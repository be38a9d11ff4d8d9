/** Navigates to the first screen of the tab `name` from any navigator. */
export const openTab = (navigation, name, params) =>
  navigation.navigate(
    'Tabs',
    { screen: `${name}Tab`, params: { screen: name, params, pop: true } },
    { pop: true },
  );
