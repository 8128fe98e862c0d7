import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Lets Android's back button call `onBack`, in place of leaving the screen, while there is one. */
export const useBackButton = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );
