import type { ComponentType } from 'react';
import type { ClientMessage, ServerMessage } from '../api/schemas';
import type { Month } from '../domain/records';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute and when the app returns to the foreground. */
  onTick(listener: () => void): Unsubscribe;
}

export type SecretName = 'sessionToken' | 'databaseKey' | 'fieldKey';

export interface Keystore {
  /** Resolves null for a missing secret. Rejects when the keystore is locked or fails. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

/** Unencrypted storage for settings that are not secret. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and resolves its rows, each an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export interface DatabaseDriver {
  hasDatabase(): Promise<boolean>;
  /**
   * Opens or creates the database with a key of 64 hex digits; rejects if the key is wrong.
   * While the database is open, each call resolves the same connection.
   */
  openDatabase(key: string): Promise<DatabaseConnection>;
  /** Closes the database and removes its files. Needs no key; does nothing if there are none. */
  deleteDatabase(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: number;
  title: string;
  body: string;
  /** The `sheaf://` link that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Cancels every scheduled notification and schedules these. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels scheduled notifications and removes delivered ones. */
  cancelAll(): Promise<void>;
}

/** `sheaf://` links from mail, the widget and notification taps. */
export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface PushMessage {
  kind: 'deadline' | 'reminder';
  month: Month;
}

export interface PushGateway {
  register(token: string): void;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** The authenticated `/ws` socket, over which a gateway without a vendor receives its messages. */
export interface MessageChannel {
  /** Does nothing while disconnected. Each new connection starts with a `ready` message. */
  sendMessage(message: ClientMessage): void;
  onMessage(listener: (message: ServerMessage) => void): Unsubscribe;
}

/** The launcher stores the widget as an unencrypted image, so it shows nothing but hours. */
export type WidgetContent =
  | { status: 'ready'; month: Month; totalMinutes: number; goalHours: number | null }
  | { status: 'signedOut' | 'unavailable' };

export interface HomeWidget {
  /** Whether the home screen has at least one widget. Always false on iOS. */
  isPlaced(): Promise<boolean>;
  drawContent(content: WidgetContent): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; base64: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'tooLarge' | 'failed' };

export interface PhotoPicker {
  /** Resolves an image of at most 1280 px, and leaves no file behind. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export interface FileContent {
  name: string;
  mimeType: string;
  base64: string;
}

export type FilePickResult =
  { status: 'picked'; file: FileContent } | { status: 'cancelled' | 'tooLarge' };

export interface Files {
  pickCsvFile(maxByteCount: number): Promise<FilePickResult>;
  /** Adds `file` to a multipart request body without writing it to disk. */
  appendToForm(form: FormData, fieldName: string, file: FileContent): void;
}

/** A file that is written piece by piece, so that it never has to fit in memory. */
export interface ChunkedFile extends Omit<FileContent, 'base64'> {
  writeChunks(appendChunk: (base64: string) => Promise<void>): Promise<void>;
}

/** The system share sheet. Dismissing it resolves; a failure rejects. */
export interface ShareSheet {
  shareFile(file: ChunkedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Removes the copies that `shareFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}

/** Values are `YYYY-MM-DD` in date mode and `HH:mm` in time mode, so no time zone applies. */
export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Draws equal-width bars only. The caller adds labels, touch targets and accessible text. */
export interface BarCanvasProps {
  width: number;
  height: number;
  gap: number;
  /** `ratio` is the bar's share of `height`, from 0 to 1. */
  bars: { ratio: number; color: string }[];
  dashedLine?: { ratio: number; color: string };
}

/** Everything that the app takes from the operating system. The entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  /** The phone's BCP 47 locale, such as `pt-BR`. */
  deviceLocale: string;
  clock: Clock;
  keystore: Keystore;
  settingsStorage: SettingsStorage;
  databaseDriver: DatabaseDriver;
  connectivity: Connectivity;
  notifications: NotificationScheduler;
  links: LinkSource;
  createPushGateway(channel: MessageChannel): PushGateway;
  widget: HomeWidget;
  photoPicker: PhotoPicker;
  files: Files;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
  BarCanvas: ComponentType<BarCanvasProps>;
}
