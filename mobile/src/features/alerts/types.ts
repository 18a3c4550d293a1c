/** Where a tap on an alert leads. */
export type AlertTarget = {
  brandId: string;
  storeIds: [string, ...string[]];
  /** Absent if the alert is about several items. */
  stockItemId?: string;
};

export interface Notifier {
  /** Shows the system's question, if it has not been answered yet. */
  askPermission: (channelName: string) => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  show: (alert: { title: string; body: string; target: AlertTarget }) => Promise<unknown>;
  dismissAll: () => Promise<void>;
  /** The alert last tapped, until `clearTap`. */
  useTap: () => AlertTarget | undefined;
  clearTap: () => void;
}
