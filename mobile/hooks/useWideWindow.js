import { useWindowDimensions } from "react-native";
import { sizes } from "../styles/theme";

/** Whether the window has room for a panel beside the map. */
export const useWideWindow = () => useWindowDimensions().width >= sizes.wideWindow;
