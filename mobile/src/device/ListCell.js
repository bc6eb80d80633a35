/** A list's `CellRendererComponent`. On a phone its own measures rows cheaply. */
export const ListCell = undefined;
