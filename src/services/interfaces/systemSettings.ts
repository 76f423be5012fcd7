export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Null on a system without an exact-alarm setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
