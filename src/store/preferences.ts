import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { TextSize } from '@/api/generated/types.gen';

import { buildPersistOptions } from './persistence';

interface Preferences {
  textSize: TextSize;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ textSize: 'm' }), buildPersistOptions('preferences', 1)),
);
