import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  tone: 'info' | 'error';
  text: string;
}

export interface NoticeState {
  /** The latest notice. The app shows each as a toast. */
  notice: Notice | null;
  showNotice(text: string): void;
  showError(text: string): void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>(set => ({
    notice: null,
    showNotice: text => set({ notice: { tone: 'info', text } }),
    showError: text => set({ notice: { tone: 'error', text } }),
  }));
}
