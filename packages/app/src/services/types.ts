import type { i18n, TFunction } from "i18next";
import type { AppDatabase } from "../db/database";
import type { Stores } from "../stores";
import type { AppConfig } from "./appConfig";
import type { Devices } from "./devices";

export interface ServiceDependencies {
  config: AppConfig;
  database: AppDatabase;
  devices: Devices;
}

/** The first argument of every use case. */
export interface Services extends ServiceDependencies {
  stores: Stores;
  i18n: i18n;
  t: TFunction;
  /** A separate queue for the lock screen and widgets, so that a slow one never delays a fix. */
  enqueueSurfaceTask: (task: () => void | Promise<void>) => Promise<void>;
  /** Runs `task` after every earlier task, in the queue that fixes pass through. Not reentrant. */
  enqueueTask: <Result>(task: () => Result | Promise<Result>) => Promise<Result>;
}
