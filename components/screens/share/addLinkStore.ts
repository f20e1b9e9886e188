import { create } from 'zustand';

interface AddLinkState {
  isOpen: boolean;
  /** Kept while the sheet is closed, so that a stray tap on the backdrop loses nothing. */
  text: string;
}

export const useAddLinkStore = create<AddLinkState>(() => ({ isOpen: false, text: '' }));

export function openAddLinkSheet(): void {
  useAddLinkStore.setState({ isOpen: true });
}

export function closeAddLinkSheet(): void {
  useAddLinkStore.setState({ isOpen: false });
}

export function setAddLinkText(text: string): void {
  useAddLinkStore.setState({ text });
}

export function resetAddLinkSheet(): void {
  useAddLinkStore.setState(useAddLinkStore.getInitialState());
}

/** Resets the sheet after a save, unless the user has replaced `savedText` during the request. */
export function finishAddLink(savedText: string): void {
  if (useAddLinkStore.getState().text === savedText) resetAddLinkSheet();
}
