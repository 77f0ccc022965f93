/** The Android channel; `alarms` has high importance. */
type NotificationChannel = 'alarms' | 'reports';

/** What a press opens: the report if there is one, otherwise the system, otherwise a tab. */
export interface NotificationTarget {
  channel: NotificationChannel;
  systemId?: string;
  reportId?: string;
}

export interface LocalNotification extends NotificationTarget {
  /** Replaces a displayed notification that has the same id. */
  id: string;
  title: string;
  body: string;
  /** Displays it without sound, vibration or banner. */
  isSilent: boolean;
}

export interface Notifications {
  displayNotification: (notification: LocalNotification) => Promise<void>;
  listDisplayedIds: () => Promise<string[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also discards a press that no subscriber has received yet. */
  cancelAllNotifications: () => Promise<void>;
  /** Reports each press once, including the one that launched the app. */
  subscribeToPresses: (onPress: (target: NotificationTarget) => void) => () => void;
}
