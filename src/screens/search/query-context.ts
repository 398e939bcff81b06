import { createContext } from 'react';

export interface Query {
  text: string;
  /** False while the field still holds what another app handed in. */
  isEdited: boolean;
}

/** A keystroke renders the readers of this context, and none of the views around them. */
export const QueryContext = createContext<Query>({ text: '', isEdited: false });

/** Whether the text is more than white space. Most keystrokes do not change it. */
export const HasQueryContext = createContext(false);
