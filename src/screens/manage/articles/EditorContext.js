import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/**
 * Returns `{article, form, authorsQuery, closeEditor}`. `article` is the stored
 * record, or `{}` for a new one.
 */
export const useArticleEditor = () => useContext(EditorContext);
