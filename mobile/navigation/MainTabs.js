import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AvalancheScreen from "../components/avalanche-ui/AvalancheScreen";
import Icon from "../components/common/Icon";
import TopoMapScreen from "../components/map-ui/TopoMapScreen";
import MyToursScreen from "../components/my-tours-ui/MyToursScreen";
import OfflineAreasScreen from "../components/offline-areas-ui/OfflineAreasScreen";
import TourListScreen from "../components/tour-list-ui/TourListScreen";
import { colors } from "../styles/theme";

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const TABS = [
  { name: "Map", component: TopoMapScreen, icon: "map-outline", activeIcon: "map" },
  { name: "Tours", component: TourListScreen, icon: "sign-direction", activeIcon: "sign-direction" },
  { name: "MyTours", component: MyToursScreen, icon: "notebook-outline", activeIcon: "notebook" },
  { name: "Offline", component: OfflineAreasScreen, icon: "download-circle-outline", activeIcon: "download-circle" },
  { name: "Avalanche", component: AvalancheScreen, icon: "landslide-outline", activeIcon: "landslide" },
];

/** The bottom tabs. */
const MainTabs = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, component, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`screens.${name}`),
            tabBarLabel: t([`shortScreens.${name}`, `screens.${name}`]),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => <Icon name={focused ? activeIcon : icon} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
});

export default MainTabs;
