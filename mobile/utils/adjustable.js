import { Platform } from "react-native";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const KEY_STEPS = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** The props that let a screen reader or the arrow keys work a control that is otherwise dragged. `step` gets 1 or -1. */
export const adjustable = ({ label, now, max, text, step }) => ({
  accessible: true,
  role: "slider",
  "aria-label": label,
  "aria-valuemin": 0,
  "aria-valuemax": max,
  "aria-valuenow": now,
  "aria-valuetext": text,
  ...Platform.select({
    web: {
      tabIndex: 0,
      onKeyDown: event => {
        if (!(event.key in KEY_STEPS)) return;
        event.preventDefault();
        step(KEY_STEPS[event.key]);
      },
    },
    default: {
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1),
    },
  }),
});
