import { useStore } from 'zustand';
import type { Preferences } from '../services/preferences';
import { useServices } from './useServices';

export function usePreferences<Value>(selectValue: (preferences: Preferences) => Value): Value {
  return useStore(useServices().preferences, selectValue);
}
