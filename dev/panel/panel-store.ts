import { createStore } from 'zustand/vanilla';

export const devPanelStore = createStore(() => ({ isOpen: false }));
