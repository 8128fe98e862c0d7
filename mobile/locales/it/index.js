import account from "./account.json";
import common from "./common.json";
import legend from "./legend.json";
import map from "./map.json";
import myTours from "./myTours.json";
import navigate from "./navigate.json";
import offline from "./offline.json";
import settings from "./settings.json";
import tours from "./tours.json";

export default { account, common, legend, map, myTours, navigate, offline, settings, tours };
