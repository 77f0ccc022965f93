import type { Appearance } from '../../src/device/appearance';
import type { BackgroundWork } from '../../src/device/backgroundWork';
import type { Connectivity } from '../../src/device/connectivity';
import type { Lifecycle } from '../../src/device/lifecycle';
import type { Launch } from './launch';
import type { PhoneState } from './phoneState';

export function selectColorScheme({ colorScheme, colorSchemeOverride }: PhoneState) {
  return colorSchemeOverride ?? colorScheme;
}

export function createFakeAppearance({ phone, signal, watchState }: Launch): Appearance {
  return {
    getColorScheme: () => selectColorScheme(phone.getState()),
    setOverride: colorSchemeOverride => {
      if (!signal.aborted) phone.setState({ colorSchemeOverride });
    },
    subscribe: onChange => watchState(selectColorScheme, () => onChange()),
  };
}

export function createFakeLifecycle({ phone, watchState }: Launch): Lifecycle {
  return {
    isInForeground: () => phone.getState().isInForeground,
    subscribe: onChange => watchState(state => state.isInForeground, onChange),
  };
}

export function createFakeConnectivity({ phone, signal, watchState }: Launch): Connectivity {
  return {
    subscribe: onChange => {
      let isSubscribed = true;
      function reportState(): void {
        if (isSubscribed && !signal.aborted) onChange(phone.getState().networkMode !== 'offline');
      }
      void Promise.resolve().then(reportState);
      const unsubscribe = watchState(state => state.networkMode, reportState);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

export function createFakeBackgroundWork(launch: Launch): BackgroundWork {
  const { phone, createNativeCall, openExternalPrompt } = launch;
  const { getState, setState } = phone;
  return {
    schedulePeriodicTask: createNativeCall(() => setState({ isPeriodicTaskScheduled: true })),
    cancelPeriodicTask: createNativeCall(() => setState({ isPeriodicTaskScheduled: false })),
    startForegroundService: createNativeCall(notice => {
      const { platform, isInForeground } = getState();
      if (platform === 'ios') return;
      if (!isInForeground) throw new Error('startForegroundService is not allowed in background');
      setState({ foregroundServiceNotice: notice });
    }),
    stopForegroundService: createNativeCall(() => setState({ foregroundServiceNotice: null })),
    openBatterySettings: createNativeCall(
      () => void openExternalPrompt(phone.prompts.settings, 'battery'),
    ),
  };
}
