import Constants from "expo-constants";
import { appConfigSchema, type AppConfig } from "./services/appConfig";

export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig?.extra?.appConfig);
}
