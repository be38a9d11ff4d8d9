/** The header button that opens Search. */
export const useSearchAction = () => null;
