import SearchScreen from './SearchScreen';

export const searchScreens = { Search: SearchScreen };
