export { WeatherScreen as default } from "../../src/screens/weather/WeatherScreen";
