import { Pressable } from "react-native";
import { disabledLook, pressedLook } from "../../styles/theme";

/** The base of every control: a button that shows when it is pressed or disabled. */
const Tappable = ({ style, disabled = false, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && pressedLook, disabled && disabledLook]}
    {...props}
  />
);

export default Tappable;
