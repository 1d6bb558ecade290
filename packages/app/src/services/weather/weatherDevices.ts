export type WeatherDevices = object;
