import AsyncStorage from "@react-native-async-storage/async-storage";
import type { WeatherStorage } from "../services/weather/weatherDevices";

const STORAGE_KEY = "slipface.weather.v1";

export const weatherStorage: WeatherStorage = {
  readJson: () => AsyncStorage.getItem(STORAGE_KEY),
  writeJson: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
};
